//! Decodes, resizes and encodes images.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageFormat, ImageReader, Rgb, RgbImage};
use kurbo::{Rect, Size};
use pic_scale::{ImageStore, ImageStoreMut, PicScaleError, ResamplingFunction, Scaler};

use crate::ReadError;

/// The largest accepted image: above the 64 megapixels of a phone camera's full resolution.
const MAX_SOURCE_PIXEL_COUNT: u64 = 70_000_000;

/// The largest accepted decoded size: `MAX_SOURCE_PIXEL_COUNT` in 8-bit RGBA.
const MAX_DECODED_BYTE_COUNT: u64 = 4 * MAX_SOURCE_PIXEL_COUNT;

/// Page images are scaled down to this area, which is about A4 at 250 dpi.
const MAX_PAGE_PIXEL_COUNT: f64 = 6_000_000.0;

/// Page images are scaled down to this side length, the largest texture of most phones.
const MAX_PAGE_SIDE: f64 = 16_384.0;

const JPEG_QUALITY: u8 = 85;
const JPEG_START_OF_SCAN: u8 = 0xDA;
const JPEG_END_OF_IMAGE: [u8; 2] = [0xFF, 0xD9];

/// Decodes a JPEG or PNG as a viewer shows it: with its EXIF orientation, on a white background.
pub fn decode_image(file: &[u8]) -> Result<RgbImage, ReadError> {
    let format = image::guess_format(file)?;
    let mut decoder = ImageReader::with_format(Cursor::new(file), format).into_decoder()?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_SOURCE_PIXEL_COUNT
        || decoder.total_bytes() > MAX_DECODED_BYTE_COUNT
    {
        return Err(ReadError::TooComplex);
    }
    if format == ImageFormat::Jpeg && is_truncated_jpeg(file) {
        return Err(ReadError::Damaged);
    }
    let orientation = decoder.orientation()?;
    let image = composite_on_white(DynamicImage::from_decoder(decoder)?);
    let mut image = DynamicImage::from(shrink_to_page_limits(image));
    image.apply_orientation(orientation);
    Ok(image.into_rgb8())
}

pub fn encode_jpeg(image: &RgbImage) -> Result<Vec<u8>, ReadError> {
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY).encode_image(image)?;
    Ok(jpeg)
}

pub fn get_image_size(image: &RgbImage) -> Size {
    Size::new(image.width().into(), image.height().into())
}

/// Returns the largest scale at which `size` is within the limits for a page image.
pub fn compute_max_scale(size: Size) -> f64 {
    (MAX_PAGE_PIXEL_COUNT / size.area())
        .sqrt()
        .min(MAX_PAGE_SIDE / size.max_side())
}

/// Scales the part of `image` inside `area` to `size`.
pub fn resize_area(image: &RgbImage, area: Rect, size: Size) -> RgbImage {
    let mut resized = RgbImage::new((size.width as u32).max(1), (size.height as u32).max(1));
    resample_area(image, area, &mut resized).expect("`area` is inside `image` and not empty");
    resized
}

fn resample_area(
    image: &RgbImage,
    area: Rect,
    resized: &mut RgbImage,
) -> Result<(), PicScaleError> {
    let source =
        ImageStore::<u8, 3>::from_slice(image, image.width() as usize, image.height() as usize)?;
    let source = source.crop(
        area.x0 as usize,
        area.y0 as usize,
        area.width() as usize,
        area.height() as usize,
    )?;
    let (width, height) = (resized.width() as usize, resized.height() as usize);
    let mut target = ImageStoreMut::from_slice(resized, width, height)?;
    Scaler::new(ResamplingFunction::CatmullRom)
        .plan_rgb_resampling(source.size(), target.size())?
        .resample(&source, &mut target)
}

fn shrink_to_page_limits(image: RgbImage) -> RgbImage {
    let size = get_image_size(&image);
    let scale = compute_max_scale(size);
    if scale < 1.0 {
        resize_area(&image, size.to_rect(), size * scale)
    } else {
        image
    }
}

fn composite_on_white(image: DynamicImage) -> RgbImage {
    if !image.has_alpha() {
        return image.into_rgb8();
    }
    let image = image.into_rgba8();
    RgbImage::from_fn(image.width(), image.height(), |x, y| {
        let [red, green, blue, alpha] = image.get_pixel(x, y).0.map(u16::from);
        Rgb([red, green, blue].map(|value| (255 - (255 - value) * alpha / 255) as u8))
    })
}

/// The decoder fills missing rows with gray and reports no error. The search for the end marker
/// starts at the scan, because an EXIF thumbnail has an end marker of its own.
fn is_truncated_jpeg(file: &[u8]) -> bool {
    let mut offset = 2;
    while let Some(&[0xFF, marker @ ..=0xFE, length_high, length_low]) =
        file.get(offset..offset + 4)
        && marker != JPEG_START_OF_SCAN
    {
        offset += 2 + usize::from(u16::from_be_bytes([length_high, length_low]));
    }
    file.get(offset..)
        .is_none_or(|scan| memchr::memmem::rfind(scan, &JPEG_END_OF_IMAGE).is_none())
}
