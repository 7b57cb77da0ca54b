//! Samples one text box of an image as the recognition model's input.

use image::RgbImage;
use kurbo::Point;
use ort::value::Tensor;

use super::text_box::TextBox;

const INPUT_HEIGHT: usize = 48;

/// The model emits one frame for this many input columns.
const FRAME_WIDTH: usize = 8;
const MIN_INPUT_WIDTH: usize = 16;
const MAX_INPUT_WIDTH: usize = 3_200;

/// Lines are compressed horizontally, which saves time. Narrower crops lose characters.
const WIDTH_FACTOR: f64 = 0.85;

/// Returns blue, green and red planes with values from -1 to 1.
pub fn crop_text_box(image: &RgbImage, text_box: &TextBox) -> ort::Result<Tensor<f32>> {
    let width = compute_input_width(text_box);
    let row_step = text_box.direction.turn_90() * text_box.height / INPUT_HEIGHT as f64;
    let center_line: Vec<Point> = (0..width)
        .map(|column| text_box.locate_fraction((column as f64 + 0.5) / width as f64))
        .collect();
    let plane_length = INPUT_HEIGHT * width;
    let mut values = vec![0.0; 3 * plane_length];
    for row in 0..INPUT_HEIGHT {
        let offset = row_step * (row as f64 + 0.5 - INPUT_HEIGHT as f64 / 2.0);
        for (column, &point) in center_line.iter().enumerate() {
            let color = sample_bilinear(image, point + offset);
            for (plane_index, value) in color.into_iter().rev().enumerate() {
                values[plane_index * plane_length + row * width + column] = value / 127.5 - 1.0;
            }
        }
    }
    Tensor::from_array(([1, 3, INPUT_HEIGHT, width], values))
}

fn compute_input_width(text_box: &TextBox) -> usize {
    let width = INPUT_HEIGHT as f64 * (1.0 + WIDTH_FACTOR * (text_box.get_aspect_ratio() - 1.0));
    let frame_count = (width / FRAME_WIDTH as f64).round() as usize;
    (frame_count * FRAME_WIDTH).clamp(MIN_INPUT_WIDTH, MAX_INPUT_WIDTH)
}

/// A `point` outside the image takes the color of the nearest edge.
fn sample_bilinear(image: &RgbImage, point: Point) -> [f32; 3] {
    let (max_x, max_y) = (image.width() - 1, image.height() - 1);
    let x = (point.x as f32 - 0.5).clamp(0.0, max_x as f32);
    let y = (point.y as f32 - 0.5).clamp(0.0, max_y as f32);
    let (left, top) = (x as u32, y as u32);
    let (right, bottom) = ((left + 1).min(max_x), (top + 1).min(max_y));
    let get_color = |column, row| image.get_pixel(column, row).0.map(f32::from);
    let sample_row =
        |row| interpolate(get_color(left, row), get_color(right, row), x - left as f32);
    interpolate(sample_row(top), sample_row(bottom), y - top as f32)
}

fn interpolate(start: [f32; 3], end: [f32; 3], fraction: f32) -> [f32; 3] {
    std::array::from_fn(|index| start[index] + (end[index] - start[index]) * fraction)
}
