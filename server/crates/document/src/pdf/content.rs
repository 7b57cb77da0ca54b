//! Interprets a page and records the visible characters and a summary of the graphics.

use hayro::hayro_interpret::font::GlyphRun;
use hayro::hayro_interpret::{
    BlendMode, ClipPath, Context, Device, DrawMode, DrawProps, Image, ImageDrawProps,
    InterpreterCache, InterpreterSettings, Paint, SoftMask, TransformExt, interpret_page,
};
use hayro_syntax::object::Dict;
use hayro_syntax::page::Page;
use kurbo::{BezPath, PathEl, Rect, Shape, Size};

use super::fonts::FontWeights;
use super::form_fields::read_undrawn_fields;
use super::glyph::{Glyph, UNMAPPED, convert_run};
use super::objects::get_text_string;
use super::render::get_page_size;
use crate::ReadError;

/// A page of dense small print has about 20,000 characters.
const MAX_GLYPH_COUNT: usize = 60_000;

/// `ActualText` replaces longer spans only if they have unmapped glyphs, since it has no positions.
const MAX_REPLACED_GLYPH_COUNT: usize = 3;

/// Text is kept if its center is within this many points of the clip region.
const CLIP_TOLERANCE: f64 = 1.0;

#[derive(Default)]
pub struct PageContent {
    pub size: Size,
    /// In drawing order.
    pub glyphs: Vec<Glyph>,
    pub font_weights: FontWeights,
    /// The total visible area of images, in square points.
    pub image_area: f64,
    /// The number of curve segments in filled paths. Text drawn as outlines has about 8 a letter.
    pub curve_count: usize,
    /// The bounds of each image and each filled path with curves.
    pub graphics: Vec<Rect>,
}

pub fn read_page_content<'a>(
    page: &Page<'a>,
    cache: &InterpreterCache<'a>,
) -> Result<PageContent, ReadError> {
    let size = get_page_size(page);
    if !size.area().is_normal() {
        return Err(ReadError::Damaged);
    }
    let mut context = Context::new(
        page.initial_transform(true).to_kurbo(),
        size.to_rect(),
        cache,
        page.xref(),
        InterpreterSettings::default(),
    );
    let mut recorder = Recorder::default();
    recorder.content.size = size;
    interpret_page(page, &mut context, &mut recorder);
    recorder
        .content
        .glyphs
        .extend(read_undrawn_fields(page).take(MAX_GLYPH_COUNT));
    if recorder.content.glyphs.len() > MAX_GLYPH_COUNT {
        return Err(ReadError::TooComplex);
    }
    Ok(recorder.content)
}

struct MarkedContent {
    first_glyph_index: usize,
    actual_text: Option<String>,
}

#[derive(Default)]
struct Recorder {
    content: PageContent,
    clip_stack: Vec<Rect>,
    marked_content_stack: Vec<MarkedContent>,
    /// The bounds of images and colored shapes, on which white text is visible.
    backgrounds: Vec<Rect>,
}

impl Recorder {
    fn get_clip(&self) -> Rect {
        self.clip_stack
            .last()
            .copied()
            .unwrap_or(self.content.size.to_rect())
    }

    fn has_background(&self, glyph: &Glyph) -> bool {
        let center = glyph.get_center();
        self.backgrounds
            .iter()
            .rev()
            .any(|bounds| bounds.contains(center))
    }

    fn apply_actual_text(&mut self, first_glyph_index: usize, text: &str) {
        let glyphs = &mut self.content.glyphs;
        let span = glyphs.get(first_glyph_index..).unwrap_or_default();
        let (Some(&first), Some(last)) = (span.first(), span.last()) else {
            return;
        };
        let has_unmapped_glyph = span.iter().any(|glyph| glyph.character == UNMAPPED);
        if has_unmapped_glyph || span.len() <= MAX_REPLACED_GLYPH_COUNT {
            let advance = (last.get_end() - first.origin).dot(first.direction);
            glyphs.truncate(first_glyph_index);
            glyphs.extend(Glyph { advance, ..first }.split(text));
        }
    }
}

impl<'a> Device<'a> for Recorder {
    fn draw_glyph_run(&mut self, run: &GlyphRun<'_, 'a>, props: DrawProps<'a>, mode: &DrawMode) {
        // Invisible text is another program's OCR result. The page is read from its image instead.
        if matches!(mode, DrawMode::Invisible) || self.content.glyphs.len() > MAX_GLYPH_COUNT {
            return;
        }
        let font_key = self.content.font_weights.register_run(run);
        let is_stroked = !matches!(mode, DrawMode::Fill(_));
        let clip = self.get_clip().inflate(CLIP_TOLERANCE, CLIP_TOLERANCE);
        let mut glyphs = convert_run(run, props.transform, font_key, is_stroked);
        glyphs.retain(|glyph| clip.contains(glyph.get_center()));
        if is_stroked
            || !is_white(&props.paint)
            || glyphs.iter().any(|glyph| self.has_background(glyph))
        {
            self.content.glyphs.append(&mut glyphs);
        }
    }

    fn draw_path(&mut self, path: &BezPath, props: DrawProps<'a>, mode: &DrawMode) {
        let (margin, curve_count) = match mode {
            DrawMode::Stroke(stroke) => (f64::from(stroke.line_width) / 2.0, 0),
            _ => (
                0.0,
                path.iter()
                    .filter(|element| matches!(element, PathEl::CurveTo(..)))
                    .count(),
            ),
        };
        let bounds = props
            .transform
            .transform_rect_bbox(path.control_box().inflate(margin, margin));
        if curve_count > 0 {
            self.content.curve_count += curve_count;
            self.content.graphics.push(bounds);
        }
        if !is_white(&props.paint) {
            self.backgrounds.push(bounds);
        }
    }

    fn draw_image(&mut self, image: Image<'a, '_>, props: ImageDrawProps<'a>) {
        let pixel_bounds = Rect::new(0.0, 0.0, image.width().into(), image.height().into());
        let bounds = props
            .transform
            .transform_rect_bbox(pixel_bounds)
            .intersect(self.get_clip());
        self.content.image_area += bounds.area();
        self.content.graphics.push(bounds);
        self.backgrounds.push(bounds);
    }

    fn push_clip_path(&mut self, clip: &ClipPath) {
        self.clip_stack
            .push(self.get_clip().intersect(clip.path.bounding_box()));
    }

    fn pop_clip(&mut self) {
        self.clip_stack.pop();
    }

    fn begin_marked_content(&mut self, _tag: &[u8], properties: Option<&Dict<'_>>) {
        self.marked_content_stack.push(MarkedContent {
            first_glyph_index: self.content.glyphs.len(),
            actual_text: properties
                .and_then(|properties| get_text_string(properties, "ActualText")),
        });
    }

    fn end_marked_content(&mut self) {
        if let Some(span) = self.marked_content_stack.pop()
            && let Some(text) = span.actual_text
        {
            self.apply_actual_text(span.first_glyph_index, &text);
        }
    }

    fn push_transparency_group(
        &mut self,
        _: f32,
        _: Option<SoftMask<'a>>,
        _: BlendMode,
        _: bool,
        _: bool,
    ) {
    }

    fn pop_transparency_group(&mut self) {}
}

fn is_white(paint: &Paint) -> bool {
    matches!(paint, Paint::Color(color) if color.to_rgba().to_rgba8()[..3] == [u8::MAX; 3])
}
