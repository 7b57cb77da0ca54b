use sha2::{Digest, Sha256};
use tallyfold_document::OcrSettings;

use crate::support::get_ocr_settings;

const WEIGHT_HASHES: [(&str, &str); 2] = [
    (
        "PP-OCRv6_det_small.onnx",
        "090f04abcd9d9a7498bc4ebf677e4cb9bdce1fe4197ddb7e529f1ef44e1ff94f",
    ),
    (
        "PP-OCRv6_rec_small.onnx",
        "6f327246b50388f3c176ae304bd95767ea6dc0c9ae92153ef8cbe210b3c14884",
    ),
];

#[test]
fn the_installed_weights_have_the_pinned_hashes() {
    for (file_name, expected) in WEIGHT_HASHES {
        let weights = std::fs::read(get_ocr_settings().model_directory.join(file_name)).unwrap();

        assert_eq!(format!("{:x}", Sha256::digest(weights)), expected);
    }
}

#[test]
fn a_missing_runtime_names_the_install_command() {
    let settings = OcrSettings {
        runtime_directory: "missing".into(),
        ..get_ocr_settings()
    };

    let message = settings.check_files().unwrap_err().to_string();

    assert!(message.contains("npm run install:server"), "{message}");
}
