//! Selects XML elements by path and reads their values.

use chrono::NaiveDate;
use roxmltree::Node;
use rust_decimal::Decimal;

/// Larger numbers are ignored, so that no sum or quotient overflows.
const MAX_NUMBER: i64 = 1_000_000_000_000;

/// Local element names separated by `/`. A leading `*` matches any prefix of a name, and `|`
/// separates whole paths in order of preference.
#[derive(Debug, Clone, Copy)]
pub struct Path(pub &'static str);

impl Path {
    pub fn select_nodes<'a, 'input>(self, start: Node<'a, 'input>) -> Vec<Node<'a, 'input>> {
        let follow_path = |path: &str| {
            path.split('/').fold(vec![start], |parents, step| {
                let children = parents.iter().flat_map(Node::children);
                children.filter(|child| matches_step(child, step)).collect()
            })
        };
        self.0.split('|').flat_map(follow_path).collect()
    }

    pub fn read_text(self, start: Node) -> Option<String> {
        self.select_nodes(start)
            .into_iter()
            .find_map(read_node_text)
    }

    pub fn read_number(self, start: Node) -> Option<Decimal> {
        self.select_nodes(start)
            .into_iter()
            .find_map(read_node_number)
    }

    /// Reads `20260304` and `2026-03-04`, and ignores a time or a time zone after them.
    pub fn read_date(self, start: Node) -> Option<NaiveDate> {
        let digits = self.read_text(start)?.replace('-', "");
        NaiveDate::parse_from_str(digits.get(.."YYYYMMDD".len())?, "%Y%m%d").ok()
    }
}

pub fn read_node_number(node: Node) -> Option<Decimal> {
    let number: Decimal = node.text()?.trim().parse().ok()?;
    (number.abs() < Decimal::from(MAX_NUMBER)).then_some(number)
}

fn read_node_text(node: Node) -> Option<String> {
    let words: Vec<&str> = node.text()?.split_whitespace().collect();
    (!words.is_empty()).then(|| words.join(" "))
}

fn matches_step(node: &Node, step: &str) -> bool {
    let name = node.tag_name().name();
    match step.strip_prefix('*') {
        Some(suffix) => name.ends_with(suffix),
        None => name == step,
    }
}
