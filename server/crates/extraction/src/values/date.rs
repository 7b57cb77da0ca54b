//! Calendar dates in numeric and spelled-out notations.

use std::ops::{Range, RangeInclusive};
use std::sync::LazyLock;

use chrono::NaiveDate;
use regex::{Captures, Regex};
use serde::{Deserialize, Serialize};

use crate::vocabulary::find_month;

const YEAR_RANGE: RangeInclusive<i32> = 1970..=2069;
const MONTH_NAME: &str = "([A-Za-zÀ-ÿ]{3,10})";
const ORDINAL_SUFFIX: &str = "(?:st|nd|rd|th|ST|ND|RD|TH|er|º|°)?";
const YEAR: &str = "((?:19|20)[0-9]{2}|[0-9]{2})";

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum DateOrder {
    DayFirst,
    MonthFirst,
}

/// The valid readings of a printed date. At least one exists.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct PrintedDate {
    day_first: NaiveDate,
    month_first: NaiveDate,
    /// The order that this date proves for its document, as `17/04/2026` does.
    pub proven_order: Option<DateOrder>,
    pub has_month_name: bool,
}

impl PrintedDate {
    /// Returns the reading in `order`, or the only valid reading.
    pub fn resolve(&self, order: DateOrder) -> NaiveDate {
        match order {
            DateOrder::DayFirst => self.day_first,
            DateOrder::MonthFirst => self.month_first,
        }
    }

    pub fn is_ambiguous(&self) -> bool {
        self.day_first != self.month_first
    }

    fn from_parts(year: &str, month: u32, day: &str, has_month_name: bool) -> Option<Self> {
        let date = build_date(year, month, day.parse().ok()?)?;
        Some(Self {
            day_first: date,
            month_first: date,
            proven_order: None,
            has_month_name,
        })
    }
}

type DateReader = fn(&Captures) -> Option<PrintedDate>;

/// An earlier notation takes precedence where two overlap.
static NOTATIONS: LazyLock<Vec<(Regex, DateReader)>> = LazyLock::new(|| {
    let notations: [(String, DateReader); 6] = [
        (
            "((?:19|20)[0-9]{2}) ?[-/.年] ?([0-9]{1,2}) ?[-/.月] ?([0-9]{1,2})".to_owned(),
            |parts| PrintedDate::from_parts(&parts[1], parts[2].parse().ok()?, &parts[3], false),
        ),
        (
            format!("([0-9]{{1,2}}) ?([-/.–]) ?([0-9]{{1,2}}) ?([-/.–]) ?{YEAR}"),
            read_numeric_date,
        ),
        (
            format!(
                "{MONTH_NAME}[-/. ]{{0,2}}([0-9]{{1,2}}){ORDINAL_SUFFIX}[-/., ]{{1,3}}((?:19|20)[0-9]{{2}})"
            ),
            read_month_name_first,
        ),
        (
            format!(
                "([0-9]{{1,2}}){ORDINAL_SUFFIX}(?: de | of |[-/., ]{{0,3}}){MONTH_NAME}(?: del? |[-/.,'’ ]{{0,3}}){YEAR}"
            ),
            |parts| PrintedDate::from_parts(&parts[3], find_month(&parts[2])?, &parts[1], true),
        ),
        (
            format!("{MONTH_NAME}[-/. ]{{0,2}}([0-9]{{1,2}})(?:[-/'’]|, ?| ')([0-9]{{2}})"),
            read_month_name_first,
        ),
        (
            format!("((?:19|20)[0-9]{{2}})[-/. ]{MONTH_NAME}[-/. ]([0-9]{{1,2}})"),
            |parts| PrintedDate::from_parts(&parts[1], find_month(&parts[2])?, &parts[3], true),
        ),
    ];
    let compile = |pattern: String| Regex::new(&pattern).expect("the pattern is valid");
    notations
        .into_iter()
        .map(|(pattern, reader)| (compile(pattern), reader))
        .collect()
});

/// Returns the dates in `text` with their byte ranges, from left to right.
pub fn find_dates(text: &str) -> Vec<(Range<usize>, PrintedDate)> {
    let mut dates: Vec<(Range<usize>, PrintedDate)> = Vec::new();
    if text.bytes().filter(u8::is_ascii_digit).count() < 3 {
        return dates;
    }
    for (pattern, read_date) in NOTATIONS.iter() {
        let mut start = 0;
        while let Some(parts) = pattern.captures_at(text, start) {
            let range = parts.get_match().range();
            let overlaps = dates
                .iter()
                .any(|(other, _)| other.start < range.end && range.start < other.end);
            match read_date(&parts).filter(|_| !overlaps && is_delimited(text, &range)) {
                Some(date) => {
                    start = range.end;
                    dates.push((range, date));
                }
                None => start = text.ceil_char_boundary(range.start + 1),
            }
        }
    }
    dates.sort_by_key(|(range, _)| range.start);
    dates
}

fn read_month_name_first(parts: &Captures) -> Option<PrintedDate> {
    PrintedDate::from_parts(&parts[3], find_month(&parts[1])?, &parts[2], true)
}

fn read_numeric_date(parts: &Captures) -> Option<PrintedDate> {
    if parts[2] != parts[4] && parts[5].len() == 2 {
        return None;
    }
    let (first, second) = (parts[1].parse().ok()?, parts[3].parse().ok()?);
    let day_first = build_date(&parts[5], second, first);
    let month_first = build_date(&parts[5], first, second);
    let proven_order = match (day_first, month_first) {
        (Some(_), None) => Some(DateOrder::DayFirst),
        (None, Some(_)) => Some(DateOrder::MonthFirst),
        _ => None,
    };
    Some(PrintedDate {
        day_first: day_first.or(month_first)?,
        month_first: month_first.or(day_first)?,
        proven_order,
        has_month_name: false,
    })
}

fn build_date(year: &str, month: u32, day: u32) -> Option<NaiveDate> {
    let printed_year: i32 = year.parse().ok()?;
    [printed_year, printed_year + 2000, printed_year + 1900]
        .into_iter()
        .find(|year| YEAR_RANGE.contains(year))
        .and_then(|year| NaiveDate::from_ymd_opt(year, month, day))
}

/// Whether the date at `range` is not a part of a longer number. OCR often joins a time to it.
fn is_delimited(text: &str, range: &Range<usize>) -> bool {
    let (before, after) = (
        &text.as_bytes()[..range.start],
        &text.as_bytes()[range.end..],
    );
    let has_short_year = !text[range.clone()]
        .as_bytes()
        .windows(4)
        .any(|run| run.iter().all(u8::is_ascii_digit));
    let starts_with_digit = text.as_bytes()[range.start].is_ascii_digit();
    let continues_before = match before {
        [.., b'0'..=b'9'] => starts_with_digit,
        [.., b'0'..=b'9', b'.' | b'/' | b'-'] => has_short_year,
        _ => false,
    };
    let continues_after = match after {
        [b'0'..=b'9', b'0'..=b'9', b':', ..] => false,
        [b'0'..=b'9', b':', ..] => has_short_year,
        [b'0'..=b'9', ..] => true,
        [b'.' | b',' | b'/' | b':', b'0'..=b'9', ..] => has_short_year,
        _ => false,
    };
    !continues_before && !continues_after
}
