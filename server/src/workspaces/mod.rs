//! Workspaces and their ownership.

mod carried_usage;
mod locking;
mod model;
mod ownership;
mod repository;
mod routes;

pub use locking::{begin_as_owner, commit_change, lock_user, lock_workspaces, notify_members};
pub use model::{Plan, Workspace};
pub use ownership::ensure_workspace;
pub use repository::{
    create_personal_workspace, delete_workspace, list_workspaces, load_workspace, set_owner,
};
pub use routes::configure;
