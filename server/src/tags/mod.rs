//! A workspace's tags.

mod model;
mod repository;
mod routes;

pub use model::Tag;
pub use repository::list_tags;
pub use routes::configure;
