//! Workspaces, their members and their invitations.

mod model;
pub mod repository;
mod routes;

pub use model::{Plan, Workspace};
pub use repository::{create_personal_workspace, create_workspace};
pub use routes::configure;
