//! Finds the XML files that are attached to a PDF.

use hayro_syntax::Pdf;
use hayro_syntax::object::{Dict, Stream};

use super::objects::{get_text_string, list_dictionaries};

/// Bounds the walk of the name tree, which can contain a cycle.
const MAX_TREE_NODE_COUNT: usize = 64;
const MAX_ATTACHMENT_COUNT: usize = 8;

/// An electronic invoice with 1,000 lines has about 2 MB.
const MAX_XML_BYTE_COUNT: usize = 8 << 20;

pub fn read_xml_attachments(pdf: &Pdf) -> Vec<String> {
    let Some(catalog) = pdf.xref().get::<Dict>(pdf.xref().root_id()) else {
        return Vec::new();
    };
    let mut attachments = Vec::new();
    let specifications = list_file_specifications(&catalog);
    let xml_specifications = specifications.iter().filter(|file| has_xml_name(file));
    for xml in xml_specifications
        .take(MAX_ATTACHMENT_COUNT)
        .filter_map(read_text)
    {
        if !attachments.contains(&xml) {
            attachments.push(xml);
        }
    }
    attachments
}

/// Lists the associated files and the entries of the `EmbeddedFiles` name tree.
fn list_file_specifications<'a>(catalog: &Dict<'a>) -> Vec<Dict<'a>> {
    let mut specifications = list_dictionaries(catalog, "AF");
    let root = catalog
        .get::<Dict>("Names")
        .and_then(|names| names.get::<Dict>("EmbeddedFiles"));
    let mut pending_nodes = Vec::from_iter(root);
    for _ in 0..MAX_TREE_NODE_COUNT {
        let Some(node) = pending_nodes.pop() else {
            break;
        };
        specifications.extend(list_dictionaries(&node, "Names"));
        pending_nodes.extend(list_dictionaries(&node, "Kids"));
    }
    specifications
}

fn has_xml_name(specification: &Dict) -> bool {
    ["UF", "F"]
        .into_iter()
        .filter_map(|key| get_text_string(specification, key))
        .any(|name| name.to_lowercase().ends_with(".xml"))
}

/// Electronic invoices must be UTF-8. Another encoding would yield wrong names as exact values.
fn read_text(specification: &Dict) -> Option<String> {
    let streams = specification.get::<Dict>("EF")?;
    let stream = streams.get::<Stream>("F").or_else(|| streams.get("UF"))?;
    let bytes = stream.decoded().ok()?;
    if bytes.len() > MAX_XML_BYTE_COUNT {
        return None;
    }
    String::from_utf8(bytes.to_vec()).ok()
}
