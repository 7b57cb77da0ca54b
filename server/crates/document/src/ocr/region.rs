//! Turns the detector's probability map into connected regions.

use kurbo::{Point, Vec2};

/// Low thresholds keep isolated digits. Recognition rejects the regions that are not text.
const MIN_CELL_PROBABILITY: f32 = 0.08;
const MIN_MEAN_PROBABILITY: f64 = 0.15;
const MIN_CELL_COUNT: usize = 4;

/// The probability of text for each cell, row by row.
pub struct ProbabilityMap<'a> {
    pub probabilities: &'a [f32],
    pub width: usize,
    /// The position of the first cell in the image.
    pub origin: Point,
    /// The size of one cell in image pixels.
    pub cell_size: Vec2,
}

/// The core of one line of text, about half as high as its letters. Units are image pixels.
#[derive(Debug, Clone)]
pub struct Region {
    /// The centers of the region's cells.
    pub points: Vec<Point>,
    /// The side length of one cell.
    pub cell_side: f64,
    pub center: Point,
    /// The direction of the longer principal axis, in radians from -π/2 to π/2.
    pub angle: f64,
    pub length: f64,
    pub thickness: f64,
}

impl ProbabilityMap<'_> {
    pub fn find_regions(&self) -> Vec<Region> {
        let mut is_pending: Vec<bool> = self
            .probabilities
            .iter()
            .map(|&probability| probability > MIN_CELL_PROBABILITY)
            .collect();
        let mut regions = Vec::new();
        for index in 0..is_pending.len() {
            if is_pending[index] {
                let cell_indexes = self.fill_component(index, &mut is_pending);
                regions.extend(self.build_region(&cell_indexes));
            }
        }
        regions
    }

    /// Returns the pending cells that are connected to `start_index`, and clears them.
    fn fill_component(&self, start_index: usize, is_pending: &mut [bool]) -> Vec<usize> {
        let mut component = vec![start_index];
        is_pending[start_index] = false;
        let mut visited_count = 0;
        while let Some(&index) = component.get(visited_count) {
            visited_count += 1;
            let column = index % self.width;
            let neighbors = [
                (column > 0).then(|| index - 1),
                (column + 1 < self.width).then_some(index + 1),
                index.checked_sub(self.width),
                Some(index + self.width),
            ];
            for neighbor in neighbors.into_iter().flatten() {
                if is_pending.get(neighbor) == Some(&true) {
                    is_pending[neighbor] = false;
                    component.push(neighbor);
                }
            }
        }
        component
    }

    fn build_region(&self, cell_indexes: &[usize]) -> Option<Region> {
        let probabilities = cell_indexes
            .iter()
            .map(|&index| f64::from(self.probabilities[index]));
        let mean_probability = probabilities.sum::<f64>() / cell_indexes.len() as f64;
        if cell_indexes.len() < MIN_CELL_COUNT || mean_probability < MIN_MEAN_PROBABILITY {
            return None;
        }
        let locate_cell = |&index: &usize| {
            let (column, row) = ((index % self.width) as f64, (index / self.width) as f64);
            self.origin
                + Vec2::new(
                    (column + 0.5) * self.cell_size.x,
                    (row + 0.5) * self.cell_size.y,
                )
        };
        let cell_side = self.cell_size.x.midpoint(self.cell_size.y);
        Some(Region::new(
            cell_indexes.iter().map(locate_cell).collect(),
            cell_side,
        ))
    }
}

impl Region {
    /// Measures `points` by their second moments, which resolve angles and sizes below one cell.
    pub fn new(points: Vec<Point>, cell_side: f64) -> Self {
        let count = points.len() as f64;
        let center = (points.iter().map(|point| point.to_vec2()).sum::<Vec2>() / count).to_point();
        let (mut x_variance, mut y_variance, mut covariance) = (0.0, 0.0, 0.0);
        for offset in points.iter().map(|&point| point - center) {
            x_variance += offset.x * offset.x / count;
            y_variance += offset.y * offset.y / count;
            covariance += offset.x * offset.y / count;
        }
        let mean_variance = f64::midpoint(x_variance, y_variance);
        let anisotropy = Vec2::new((x_variance - y_variance) / 2.0, covariance);
        Self {
            points,
            cell_side,
            center,
            angle: anisotropy.angle() / 2.0,
            length: convert_variance_to_extent(mean_variance + anisotropy.length(), cell_side),
            thickness: convert_variance_to_extent(mean_variance - anisotropy.length(), cell_side),
        }
    }

    pub fn get_elongation(&self) -> f64 {
        self.length / self.thickness
    }
}

/// Returns the extent of a uniform run of cells whose centers have `variance`.
pub fn convert_variance_to_extent(variance: f64, cell_side: f64) -> f64 {
    (12.0 * variance.max(0.0) + cell_side * cell_side).sqrt()
}
