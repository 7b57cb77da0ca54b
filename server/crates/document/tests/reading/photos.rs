use image::ImageFormat;

use crate::support::pdf::{PdfBuilder, draw_text};
use crate::support::{
    assert_reads_as_receipt, encode_image, find_word, get_receipt_image, list_rows, read_with_ocr,
    render_pdf, warp_image,
};

fn warp_receipt(locate_source: impl Fn(f32, f32) -> (f32, f32)) -> Vec<u8> {
    encode_image(
        warp_image(&get_receipt_image(), locate_source),
        ImageFormat::Jpeg,
    )
}

#[test]
fn a_photo_at_any_rotation_has_the_same_rows() {
    for degrees in [7.0_f32, 45.0, 90.0, 160.0, 270.0, 322.0] {
        let (sine, cosine) = degrees.to_radians().sin_cos();

        assert_reads_as_receipt(&warp_receipt(|x, y| {
            (cosine * x + sine * y, cosine * y - sine * x)
        }));
    }
}

#[test]
fn rows_that_converge_in_perspective_are_level() {
    assert_reads_as_receipt(&warp_receipt(|x, y| {
        let depth = 1.0 - x / 1_600.0;
        (x / depth, y / depth)
    }));
}

#[test]
fn columns_that_converge_in_perspective_are_vertical() {
    let file = warp_receipt(|x, y| {
        let depth = 1.0 + y / 2_200.0;
        (x / depth, y / depth)
    });

    let document = read_with_ocr(&file).unwrap();

    let [top, bottom] = ["Harbor", "Total"].map(|text| find_word(&document.pages[0], text).bounds);
    assert!(
        (top.left - bottom.left).abs() < top.height() / 3.0,
        "{top:?} {bottom:?}"
    );
}

#[test]
fn a_photo_with_a_hard_shadow_has_the_same_rows() {
    let mut image = get_receipt_image();
    for (_, _, pixel) in image.enumerate_pixels_mut().filter(|(x, y, _)| x + y > 380) {
        pixel.0 = pixel.0.map(|value| value / 3);
    }

    assert_reads_as_receipt(&encode_image(image, ImageFormat::Jpeg));
}

#[test]
fn every_row_of_a_long_receipt_is_read() {
    let expected: Vec<String> = (100..220)
        .map(|number| format!("Item {number} 4.25"))
        .collect();
    let content: String = (0..)
        .zip(&expected)
        .map(|(index, row)| draw_text(20, 2_420 - 20 * index, row))
        .collect();
    let mut builder = PdfBuilder::default();
    builder.page_entries = "/MediaBox [0 0 220 2450]".into();
    let image = render_pdf(&builder.add_page(&content).build(), 560);

    let document = read_with_ocr(&encode_image(image, ImageFormat::Png)).unwrap();

    assert_eq!(list_rows(&document.pages[0]), expected);
}
