//! Rasterizes a PDF page.

use hayro::hayro_interpret::InterpreterSettings;
use hayro::vello_cpu::color::palette::css::WHITE;
use hayro::{PixmapSettings, RenderCache, RenderSettings};
use hayro_syntax::page::Page;
use image::{Rgb, RgbImage};
use kurbo::Size;

use crate::raster::compute_max_scale;

/// The area of A4 at 200 dpi. Scanners often state an arbitrary page size, so the scale follows
/// from the area and not from a resolution.
const TARGET_PIXEL_COUNT: f64 = 3_870_000.0;

pub fn get_page_size(page: &Page) -> Size {
    let (width, height) = page.render_dimensions();
    Size::new(width.into(), height.into())
}

pub fn rasterize_page<'a>(page: &'a Page<'a>) -> RgbImage {
    let size = get_page_size(page);
    let scale = (TARGET_PIXEL_COUNT / size.area())
        .sqrt()
        .min(compute_max_scale(size));
    // The renderer truncates the scaled size, which must be at least one pixel.
    let compute_scale = |side: f64| scale.max(1.5 / side) as f32;
    let pixmap = hayro::render(
        page,
        &RenderCache::new(),
        &InterpreterSettings::default(),
        // Hinting executes font programs, and a damaged one can loop forever.
        &RenderSettings {
            hinting: false,
            ..RenderSettings::default()
        },
        &PixmapSettings {
            x_scale: compute_scale(size.width),
            y_scale: compute_scale(size.height),
            bg_color: WHITE,
        },
    );
    let mut image = RgbImage::new(pixmap.width().into(), pixmap.height().into());
    for (target, source) in image.pixels_mut().zip(pixmap.data()) {
        *target = Rgb([source.r, source.g, source.b]);
    }
    image
}
