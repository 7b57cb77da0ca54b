//! The production `Parser`. Each kind of work has its own pool, so short work never waits for long.

use std::num::NonZeroUsize;
use std::path::PathBuf;
use std::thread;

use async_trait::async_trait;
use bytes::Bytes;
use tallyfold_document::{OcrError, OcrSettings};
use tallyfold_extraction::ExtractionOptions;

use crate::limits::{BASE_CPU_TIME_LIMIT, CPU_TIME_LIMIT_PER_OCR_PAGE};
use crate::pool::Pool;
use crate::process::{ProcessError, ProcessSettings};
use crate::protocol::{Request, Response, Task};
use crate::{ParseFailure, ParsedDocument, Parser, ScanLength, TextLayerOutcome};

/// With two subprocesses, one file that runs into its time limit does not hold up the others.
const MIN_TEXT_PROCESS_COUNT: usize = 2;
const RENDER_PROCESS_COUNT: usize = 2;

/// A file with more OCR pages is a long scan, which runs in its own pool at a lower priority.
const MAX_SHORT_SCAN_PAGE_COUNT: usize = 2;
const LONG_SCAN_NICENESS: i32 = 19;
/// OCR uses every core, so it yields to API requests and text PDFs.
const SHORT_SCAN_NICENESS: i32 = 10;

#[derive(Debug, Clone)]
pub struct ParserSettings {
    /// The executable that implements `SUBPROCESS_COMMAND`, normally the current one.
    pub program: PathBuf,
    /// `None` for a process that only renders pages.
    pub ocr: Option<OcrSettings>,
    /// The number of subprocesses for photos and short scans, and again for long scans.
    pub ocr_process_count: NonZeroUsize,
}

#[derive(Debug, thiserror::Error)]
pub enum StartError {
    #[error(transparent)]
    Ocr(#[from] OcrError),
    #[error(transparent)]
    Process(#[from] ProcessError),
}

pub struct SubprocessParser {
    text_pool: Pool,
    render_pool: Pool,
    short_scan_pool: Pool,
    long_scan_pool: Pool,
}

impl SubprocessParser {
    /// With OCR settings, also loads the models, so that a broken installation fails here.
    pub async fn start(settings: ParserSettings) -> Result<Self, StartError> {
        let parser = Self::new(&settings)?;
        if settings.ocr.is_some() {
            tokio::try_join!(parser.text_pool.warm_up(), parser.short_scan_pool.warm_up())?;
        }
        Ok(parser)
    }

    /// Checks that the OCR files exist, and starts each subprocess only when a file needs it.
    pub fn new(settings: &ParserSettings) -> Result<Self, StartError> {
        if let Some(ocr) = &settings.ocr {
            ocr.check_files()?;
        }
        let create_pool = |ocr: Option<&OcrSettings>, niceness, process_count| {
            let process_settings = ProcessSettings {
                program: settings.program.clone(),
                ocr: ocr.cloned(),
                niceness,
            };
            Pool::new(process_settings, process_count)
        };
        let core_count = thread::available_parallelism().map_or(1, NonZeroUsize::get);
        let ocr_process_count = settings.ocr_process_count.get();
        Ok(Self {
            text_pool: create_pool(None, 0, core_count.max(MIN_TEXT_PROCESS_COUNT)),
            render_pool: create_pool(None, 0, RENDER_PROCESS_COUNT),
            short_scan_pool: create_pool(
                settings.ocr.as_ref(),
                SHORT_SCAN_NICENESS,
                ocr_process_count,
            ),
            long_scan_pool: create_pool(
                settings.ocr.as_ref(),
                LONG_SCAN_NICENESS,
                ocr_process_count,
            ),
        })
    }

    async fn send_parse_request(
        &self,
        file: &[u8],
        options: &ExtractionOptions,
        ocr_page_count: usize,
    ) -> Result<Response, ParseFailure> {
        let pool = match ocr_page_count {
            0 => &self.text_pool,
            1..=MAX_SHORT_SCAN_PAGE_COUNT => &self.short_scan_pool,
            _ => &self.long_scan_pool,
        };
        let request = Request {
            task: Task::Parse(options.clone()),
            cpu_time_limit: BASE_CPU_TIME_LIMIT
                + CPU_TIME_LIMIT_PER_OCR_PAGE * ocr_page_count as u32,
        };
        Ok(pool.execute(&request, file).await?.0)
    }
}

#[async_trait]
impl Parser for SubprocessParser {
    async fn parse(
        &self,
        file: Bytes,
        options: ExtractionOptions,
    ) -> Result<ParsedDocument, ParseFailure> {
        let mut response = self.send_parse_request(&file, &options, 0).await?;
        if let Response::OcrRequired {
            page_count,
            fallback,
        } = response
        {
            response = self
                .send_parse_request(&file, &options, page_count)
                .await
                .or_else(|failure| fallback.map(Response::Parsed).ok_or(failure))?;
        }
        match response {
            Response::Parsed(document) => Ok(*document),
            _ => Err(ParseFailure::Internal),
        }
    }

    async fn parse_without_ocr(
        &self,
        file: Bytes,
        options: ExtractionOptions,
    ) -> Result<TextLayerOutcome, ParseFailure> {
        match self.send_parse_request(&file, &options, 0).await? {
            Response::Parsed(document) => Ok(TextLayerOutcome::Parsed(document)),
            Response::OcrRequired {
                page_count: ..=MAX_SHORT_SCAN_PAGE_COUNT,
                ..
            } => Ok(TextLayerOutcome::OcrRequired(ScanLength::Short)),
            Response::OcrRequired { .. } => Ok(TextLayerOutcome::OcrRequired(ScanLength::Long)),
            _ => Err(ParseFailure::Internal),
        }
    }

    async fn render_page(&self, file: Bytes, page_index: usize) -> Result<Bytes, ParseFailure> {
        let request = Request {
            task: Task::RenderPage(page_index),
            cpu_time_limit: BASE_CPU_TIME_LIMIT,
        };
        let (_, jpeg) = self.render_pool.execute(&request, &file).await?;
        Ok(jpeg.into())
    }
}
