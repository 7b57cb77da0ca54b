//! One client's WebSocket.

use std::collections::HashMap;
use std::time::Duration;

use actix_web::web::{Data, Payload};
use actix_web::{HttpRequest, HttpResponse, get, rt};
use actix_ws::{CloseCode, Message, MessageStream, Session};
use futures_util::future::select_all;
use tokio::sync::watch;
use tokio::time::{Instant, interval_at, timeout};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{ClientMessage, ServerEvent};
use crate::auth::sessions::authenticate;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::state::AppState;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
/// A client that has not answered one ping by the next is disconnected.
const PING_INTERVAL: Duration = Duration::from_secs(30);
const MAX_FRAME_BYTES: usize = 4096;

pub fn configure(config: &mut ServiceConfig) {
    config.service(open_event_socket);
}

/// Open the WebSocket of change events.
///
/// The client sends one `ClientMessage` and then receives `ServerEvent` messages. The socket closes
/// with code 1008 when the session ends, and with 1000 when a membership ends.
#[utoipa::path(
    tag = "sync",
    security(()),
    responses(
        (status = SWITCHING_PROTOCOLS, description = "The WebSocket is open"),
        (status = BAD_REQUEST, description = "`invalid_request`: not a WebSocket handshake", body = ErrorBody),
    ),
)]
#[get("/events")]
async fn open_event_socket(
    state: Data<AppState>,
    request: HttpRequest,
    body: Payload,
) -> ApiResult<HttpResponse> {
    let (response, socket, messages) = actix_ws::handle(&request, body)
        .map_err(|error| ApiError::invalid_field("Upgrade", error))?;
    let messages = messages.max_frame_size(MAX_FRAME_BYTES);
    rt::spawn(
        Connection {
            state,
            socket,
            messages,
            subscriptions: HashMap::new(),
        }
        .run(),
    );
    Ok(response)
}

/// `Err` holds the code with which to close the socket.
type SocketResult<T> = Result<T, CloseCode>;

struct Connection {
    state: Data<AppState>,
    socket: Session,
    messages: MessageStream,
    /// Keyed by the ids of the user and of the user's workspaces.
    subscriptions: HashMap<Uuid, watch::Receiver<()>>,
}

impl Connection {
    async fn run(mut self) {
        let shutdown = self.state.events.shutdown.clone();
        let close_code = match shutdown.run_until_cancelled(self.forward_events()).await {
            Some(Err(close_code)) => close_code,
            _ => CloseCode::Restart,
        };
        let topic_ids: Vec<Uuid> = self
            .subscriptions
            .drain()
            .map(|(topic_id, _)| topic_id)
            .collect();
        self.state.events.remove_unused_channels(topic_ids);
        // This fails only if the client has disconnected already.
        self.socket.close(Some(close_code.into())).await.ok();
    }

    async fn forward_events(&mut self) -> SocketResult<()> {
        let token = self.receive_token().await?;
        let user_id = self.authenticate(&token).await?;
        self.subscriptions
            .insert(user_id, self.state.events.subscribe(user_id));
        self.update_subscriptions(user_id).await?;
        self.send_event(ServerEvent::Ready).await?;

        let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
        let mut is_pong_pending = false;
        loop {
            tokio::select! {
                topic_id = wait_for_change(&mut self.subscriptions) => {
                    if topic_id == user_id {
                        self.authenticate(&token).await?;
                        self.announce_account_change(user_id).await?;
                    } else {
                        self.send_event(ServerEvent::WorkspaceChanged { workspace_id: topic_id }).await?;
                    }
                }
                message = self.messages.recv() => match message {
                    Some(Ok(Message::Ping(data))) => self.socket.pong(&data).await.or(Err(CloseCode::Away))?,
                    Some(Ok(Message::Close(_)) | Err(_)) | None => return Err(CloseCode::Normal),
                    Some(Ok(_)) => is_pong_pending = false,
                },
                _ = ping_timer.tick() => {
                    if is_pong_pending || self.socket.ping(b"").await.is_err() {
                        return Err(CloseCode::Away);
                    }
                    is_pong_pending = true;
                    self.authenticate(&token).await?;
                }
            }
        }
    }

    async fn receive_token(&mut self) -> SocketResult<String> {
        let Ok(Some(Ok(Message::Text(text)))) =
            timeout(AUTHENTICATION_TIMEOUT, self.messages.recv()).await
        else {
            return Err(CloseCode::Protocol);
        };
        let message: ClientMessage = serde_json::from_str(&text).or(Err(CloseCode::Protocol))?;
        Ok(message.token)
    }

    async fn authenticate(&self, token: &str) -> SocketResult<Uuid> {
        match authenticate(&self.state, token).await {
            Ok(user) => Ok(user.user_id),
            Err(error) if error.get_code() == ErrorCode::Unauthorized => Err(CloseCode::Policy),
            Err(_) => Err(CloseCode::Again),
        }
    }

    /// Subscribes first, so that a sync that the event triggers misses no change.
    async fn announce_account_change(&mut self, user_id: Uuid) -> SocketResult<()> {
        let subscription_result = self.update_subscriptions(user_id).await;
        self.send_event(ServerEvent::AccountChanged).await?;
        subscription_result
    }

    /// Subscribes to new workspaces, and fails if a membership has ended.
    async fn update_subscriptions(&mut self, user_id: Uuid) -> SocketResult<()> {
        let workspace_ids = sqlx::query_scalar!(
            "SELECT workspace_id FROM memberships WHERE user_id = $1",
            user_id
        )
        .fetch_all(&self.state.database)
        .await
        .or(Err(CloseCode::Again))?;
        if self
            .subscriptions
            .keys()
            .any(|id| *id != user_id && !workspace_ids.contains(id))
        {
            return Err(CloseCode::Normal);
        }
        for workspace_id in workspace_ids {
            self.subscriptions
                .entry(workspace_id)
                .or_insert_with(|| self.state.events.subscribe(workspace_id));
        }
        Ok(())
    }

    async fn send_event(&mut self, event: ServerEvent) -> SocketResult<()> {
        let text = serde_json::to_string(&event).or(Err(CloseCode::Error))?;
        self.socket.text(text).await.or(Err(CloseCode::Away))
    }
}

/// Returns the id of a topic that has changed.
async fn wait_for_change(subscriptions: &mut HashMap<Uuid, watch::Receiver<()>>) -> Uuid {
    let changes = subscriptions.iter_mut().map(|(topic_id, receiver)| {
        Box::pin(async move {
            receiver
                .changed()
                .await
                .expect("the hub keeps a channel while it has a receiver");
            *topic_id
        })
    });
    select_all(changes).await.0
}
