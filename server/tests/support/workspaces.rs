//! Shortcuts for the workspace, member and billing routes.

use serde_json::{Value, json};

use super::{TestResponse, TestUser, get_id};

impl TestUser {
    /// `suffix` is empty or starts with a slash.
    pub fn build_workspace_path(&self, suffix: &str) -> String {
        format!("/workspaces/{}{suffix}", self.workspace_id)
    }

    pub async fn list_workspaces(&self) -> Vec<Value> {
        serde_json::from_value(self.get("/workspaces").await.expect_status(200)).unwrap()
    }

    pub async fn load_workspace(&self) -> Value {
        let workspaces = self.list_workspaces().await;
        workspaces
            .into_iter()
            .find(|workspace| get_id(workspace) == self.workspace_id)
            .unwrap()
    }

    /// Creates a workspace, and returns this user acting on it.
    pub async fn create_workspace(&self, name: &str) -> TestUser {
        let workspace = self
            .post("/workspaces", json!({ "name": name }))
            .await
            .expect_status(201);
        TestUser {
            workspace_id: get_id(&workspace),
            ..self.clone()
        }
    }

    pub async fn delete_workspace(&self) {
        self.delete(&self.build_workspace_path(""))
            .await
            .expect_status(204);
    }

    pub async fn transfer_workspace(&self, new_owner: &TestUser) -> TestResponse {
        self.post(
            &self.build_workspace_path("/transfer"),
            json!({ "userId": new_owner.id }),
        )
        .await
    }

    pub async fn list_members(&self) -> Vec<Value> {
        serde_json::from_value(
            self.get(&self.build_workspace_path("/members"))
                .await
                .expect_status(200),
        )
        .unwrap()
    }

    pub async fn invite(&self, email: &str) -> TestResponse {
        self.post(
            &self.build_workspace_path("/invitations"),
            json!({ "email": email }),
        )
        .await
    }

    pub async fn remove_member(&self, member: &Value) -> TestResponse {
        self.delete(&self.build_workspace_path(&format!("/members/{}", get_id(member))))
            .await
    }

    pub async fn submit_receipt(&self, store: &str, receipt: &str) -> TestResponse {
        let body = json!({ "workspaceId": self.workspace_id, "store": store, "receipt": receipt });
        self.post("/billing/receipt", body).await
    }
}
