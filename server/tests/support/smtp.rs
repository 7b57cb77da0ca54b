//! A loopback SMTP server that keeps the messages it receives.

use std::net::SocketAddr;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

pub struct SmtpServer {
    address: SocketAddr,
    messages: Mutex<Vec<String>>,
    is_failing: AtomicBool,
}

impl SmtpServer {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let server = Arc::new(Self {
            address,
            messages: Mutex::default(),
            is_failing: AtomicBool::default(),
        });
        let accepting_server = server.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(accepting_server.clone().serve_connection(stream));
            }
        });
        server
    }

    pub fn get_url(&self) -> String {
        format!("smtp://{}", self.address)
    }

    /// Returns the headers and body of the latest message.
    pub fn get_latest_message(&self) -> String {
        self.messages
            .lock()
            .unwrap()
            .last()
            .expect("no message arrived")
            .clone()
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }

    async fn serve_connection(self: Arc<Self>, mut stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 localhost\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if self.is_failing.load(Ordering::SeqCst) {
                return writer.write_all(b"421 unavailable\r\n").await;
            }
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut message = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message += &format!("{line}\n");
                }
                self.messages.lock().unwrap().push(message);
            }
            writer.write_all(b"250 ok\r\n").await?;
        }
        Ok(())
    }
}
