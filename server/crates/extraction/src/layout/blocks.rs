//! Links segments vertically and groups aligned neighbors into blocks.

use tallyfold_document::Rect;

use super::{Row, SegmentId, compute_horizontal_overlap};

const MAX_NEIGHBOR_ROW_DISTANCE: usize = 8;
/// Distances are in text heights.
const MAX_LINE_GAP: f32 = 1.1;
const MAX_ALIGNMENT_OFFSET: f32 = 1.0;

pub fn link_vertical_neighbors(rows: &mut [Row]) {
    for row_index in 0..rows.len() {
        for segment_index in 0..rows[row_index].segments.len() {
            let id = SegmentId {
                row_index,
                segment_index,
            };
            let above = find_neighbor(rows, id, (0..row_index).rev());
            let below = find_neighbor(rows, id, row_index + 1..rows.len());
            let segment = &mut rows[row_index].segments[segment_index];
            (segment.above, segment.below) = (above, below);
        }
    }
}

/// Returns the segment that overlaps `id` most, in the first of `row_indices` that has one.
fn find_neighbor(
    rows: &[Row],
    id: SegmentId,
    row_indices: impl Iterator<Item = usize>,
) -> Option<SegmentId> {
    let row = &rows[id.row_index];
    let bounds = row.segments[id.segment_index].bounds;
    row_indices
        .take(MAX_NEIGHBOR_ROW_DISTANCE)
        .take_while(|&row_index| rows[row_index].page_index == row.page_index)
        .find_map(|row_index| {
            let overlaps = rows[row_index]
                .segments
                .iter()
                .map(|other| compute_horizontal_overlap(&other.bounds, &bounds));
            let (segment_index, overlap) = overlaps
                .enumerate()
                .max_by(|first, second| first.1.total_cmp(&second.1))?;
            (overlap > 0.0).then_some(SegmentId {
                row_index,
                segment_index,
            })
        })
}

/// Returns the blocks and sets each segment's `block_index`.
pub fn build_blocks(rows: &mut [Row]) -> Vec<Vec<SegmentId>> {
    let mut blocks: Vec<Vec<SegmentId>> = Vec::new();
    for row_index in 0..rows.len() {
        for segment_index in 0..rows[row_index].segments.len() {
            let segment = &rows[row_index].segments[segment_index];
            let block_index = segment
                .above
                .map(|id| &rows[id.row_index].segments[id.segment_index])
                .filter(|above| continues_block(&above.bounds, &segment.bounds))
                .map_or(blocks.len(), |above| above.block_index);
            if block_index == blocks.len() {
                blocks.push(Vec::new());
            }
            blocks[block_index].push(SegmentId {
                row_index,
                segment_index,
            });
            rows[row_index].segments[segment_index].block_index = block_index;
        }
    }
    blocks
}

fn continues_block(above: &Rect, below: &Rect) -> bool {
    let height = above.height().min(below.height());
    let offsets = [
        above.left - below.left,
        above.right - below.right,
        above.center_x() - below.center_x(),
    ];
    below.top - above.bottom <= MAX_LINE_GAP * height
        && offsets
            .iter()
            .any(|offset| offset.abs() <= MAX_ALIGNMENT_OFFSET * height)
}
