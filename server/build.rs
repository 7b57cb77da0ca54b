fn main() {
    // `sqlx::migrate!` embeds this directory, and Cargo does not track files that a macro lists.
    println!("cargo:rerun-if-changed=migrations");
}
