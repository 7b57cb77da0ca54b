use image::imageops::{rotate90, rotate180, rotate270};
use image::{DynamicImage, GrayImage, ImageFormat, RgbImage, Rgba, RgbaImage};
use jpeg_encoder::{ColorType, Encoder};
use tallyfold_document::{ReadError, Source};

use crate::support::{
    assert_reads_as_receipt, encode_image, find_word, get_receipt_image, read_with_ocr,
};

fn encode_jpeg(image: &RgbImage, configure: impl FnOnce(&mut Encoder<&mut Vec<u8>>)) -> Vec<u8> {
    let mut file = Vec::new();
    let mut encoder = Encoder::new(&mut file, 90);
    configure(&mut encoder);
    encoder
        .encode(
            image,
            image.width() as u16,
            image.height() as u16,
            ColorType::Rgb,
        )
        .unwrap();
    file
}

/// Returns the receipt stored sideways or upside down, with the EXIF orientation that corrects it.
fn build_oriented_jpegs() -> [Vec<u8>; 3] {
    let image = get_receipt_image();
    [
        (3, rotate180(&image)),
        (6, rotate270(&image)),
        (8, rotate90(&image)),
    ]
    .map(|(orientation, stored)| {
        let tiff_header = b"Exif\0\0MM\0\x2A\0\0\0\x08\0\x01".as_slice();
        let orientation_entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
        let exif = [tiff_header, &orientation_entry, &[0; 4]].concat();
        encode_jpeg(&stored, |encoder| {
            encoder.add_app_segment(1, &exif).unwrap()
        })
    })
}

#[test]
fn a_jpeg_with_an_exif_orientation_has_the_same_rows() {
    for file in build_oriented_jpegs() {
        assert_reads_as_receipt(&file);
    }
}

#[test]
fn image_bounds_follow_the_exif_orientation() {
    let [_, file, _] = build_oriented_jpegs();

    let document = read_with_ocr(&file).unwrap();

    let bounds = find_word(&document.pages[0], "42.10").image_bounds;
    assert!(
        (bounds.left - 0.70).abs() < 0.02 && (bounds.center_y() - 0.74).abs() < 0.02,
        "{bounds:?}"
    );
}

#[test]
fn the_page_image_follows_the_exif_orientation() {
    let [_, file, _] = build_oriented_jpegs();

    let jpeg = Source::open(&file).unwrap().render_page(0).unwrap();

    assert_eq!(image::load_from_memory(&jpeg).unwrap().width(), 600);
}

#[test]
fn a_progressive_jpeg_has_the_same_rows() {
    assert_reads_as_receipt(&encode_jpeg(&get_receipt_image(), |encoder| {
        encoder.set_progressive(true)
    }));
}

#[test]
fn a_cmyk_jpeg_has_the_same_rows() {
    let image = get_receipt_image();
    let inks: Vec<u8> = image
        .pixels()
        .flat_map(|pixel| [0, 0, 0, 255 - pixel[0]])
        .collect();
    let mut file = Vec::new();
    let encoder = Encoder::new(&mut file, 90);
    encoder
        .encode(
            &inks,
            image.width() as u16,
            image.height() as u16,
            ColorType::Cmyk,
        )
        .unwrap();

    assert_reads_as_receipt(&file);
}

#[test]
fn a_transparent_png_has_the_same_rows() {
    let image = get_receipt_image();
    let ink = RgbaImage::from_fn(image.width(), image.height(), |x, y| {
        Rgba([0, 0, 0, 255 - image[(x, y)][0]])
    });

    assert_reads_as_receipt(&encode_image(ink, ImageFormat::Png));
}

#[test]
fn a_16_bit_png_has_the_same_rows() {
    let image = DynamicImage::from(get_receipt_image()).into_rgb16();

    assert_reads_as_receipt(&encode_image(image, ImageFormat::Png));
}

#[test]
fn a_truncated_image_is_damaged() {
    for format in [ImageFormat::Jpeg, ImageFormat::Png] {
        let file = encode_image(get_receipt_image(), format);

        assert!(matches!(
            read_with_ocr(&file[..file.len() / 2]),
            Err(ReadError::Damaged)
        ));
    }
}

#[test]
fn an_image_above_the_pixel_limit_is_refused() {
    let file = encode_image(GrayImage::new(9_000, 8_000), ImageFormat::Png);

    assert!(matches!(read_with_ocr(&file), Err(ReadError::TooComplex)));
}

#[test]
fn an_image_that_is_one_pixel_thin_has_no_words() {
    for (width, height) in [(1, 1), (1, 60_000), (60_000, 1)] {
        let file = encode_image(RgbImage::new(width, height), ImageFormat::Png);

        assert!(read_with_ocr(&file).unwrap().pages[0].words.is_empty());
    }
}
