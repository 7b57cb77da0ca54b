//! A client of the event socket.

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{ApiClient, WAIT_TIMEOUT};

pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    /// Connects and sends the client's token.
    pub async fn connect(client: &ApiClient) -> Self {
        let url = format!("{}/events", client.base_url.replacen("http", "ws", 1));
        let (mut stream, _) = connect_async(url).await.unwrap();
        stream
            .send(Message::text(json!({ "token": client.token }).to_string()))
            .await
            .unwrap();
        Self(stream)
    }

    /// Connects and waits for the `ready` event.
    pub async fn subscribe(client: &ApiClient) -> Self {
        let mut socket = Self::connect(client).await;
        socket.wait_for_event("ready").await;
        socket
    }

    /// Skips events of other types.
    pub async fn wait_for_event(&mut self, expected_type: &str) -> Value {
        loop {
            match self.receive_event().await {
                Ok(event) if event["type"] == expected_type => return event,
                Ok(_) => {}
                Err(close_code) => panic!("the socket closed with code {close_code}"),
            }
        }
    }

    /// Skips events, and returns the close code.
    pub async fn wait_for_close(&mut self) -> u16 {
        loop {
            if let Err(close_code) = self.receive_event().await {
                return close_code;
            }
        }
    }

    async fn receive_event(&mut self) -> Result<Value, u16> {
        loop {
            let message = tokio::time::timeout(WAIT_TIMEOUT, self.0.next())
                .await
                .expect("no message arrived");
            match message.unwrap().unwrap() {
                Message::Text(text) => return Ok(serde_json::from_str(&text).unwrap()),
                Message::Close(frame) => return Err(frame.unwrap().code.into()),
                _ => {}
            }
        }
    }
}
