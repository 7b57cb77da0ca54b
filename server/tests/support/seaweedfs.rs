//! A SeaweedFS server with one S3 bucket. It listens on loopback only, with telemetry off.

use std::net::TcpListener;
use std::process::{Child, Command, Stdio};

use serde_json::json;
use tempfile::TempDir;

use super::{ApiClient, try_send_request, wait_until};

const BUCKET: &str = "invoices";
const ACCESS_KEY: &str = "test-access-key";
const SECRET_ACCESS_KEY: &str = "test-secret-access-key";
const COMPONENTS: [&str; 4] = ["master", "volume", "filer", "s3"];

pub struct SeaweedFs {
    process: Child,
    /// The HTTP and gRPC port of each of `COMPONENTS`.
    ports: [[u16; 2]; 4],
    _directory: TempDir,
}

impl SeaweedFs {
    pub async fn start() -> Self {
        let directory = TempDir::new().unwrap();
        let identities = json!({"identities": [{
            "name": "test",
            "credentials": [{"accessKey": ACCESS_KEY, "secretKey": SECRET_ACCESS_KEY}],
            "actions": ["Read", "Write", "List"],
        }]});
        std::fs::write(directory.path().join("s3.json"), identities.to_string()).unwrap();
        let ports = find_free_ports();
        let mut command = Command::new("weed");
        command
            .args([
                "server",
                "-dir=.",
                "-ip=127.0.0.1",
                "-ip.bind=127.0.0.1",
                "-master.telemetry=false",
            ])
            .args([
                "-master.peers=none",
                "-master.volumeSizeLimitMB=64",
                "-volume.max=20",
            ])
            .args(["-s3", "-s3.config=s3.json", "-s3.port.iceberg=0"])
            .args(["-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"])
            .env("AWS_EC2_METADATA_DISABLED", "true")
            .current_dir(&directory)
            .stderr(Stdio::null());
        for (component, [http_port, grpc_port]) in COMPONENTS.iter().zip(ports) {
            command.arg(format!("-{component}.port={http_port}"));
            command.arg(format!("-{component}.port.grpc={grpc_port}"));
        }
        let process = command.spawn().expect("SeaweedFS's `weed` must be on PATH");
        let server = Self {
            process,
            ports,
            _directory: directory,
        };
        server.create_bucket().await;
        server
    }

    /// Returns the variables that point the server at the bucket.
    pub fn list_variables(&self) -> Vec<(&'static str, String)> {
        vec![
            ("STORAGE_URL", format!("s3://{BUCKET}")),
            ("AWS_ENDPOINT", self.get_url("s3")),
            ("AWS_ALLOW_HTTP", "true".into()),
            ("AWS_REGION", "us-east-1".into()),
            ("AWS_ACCESS_KEY_ID", ACCESS_KEY.into()),
            ("AWS_SECRET_ACCESS_KEY", SECRET_ACCESS_KEY.into()),
        ]
    }

    fn get_url(&self, component: &str) -> String {
        let index = COMPONENTS
            .iter()
            .position(|name| *name == component)
            .unwrap();
        format!("http://127.0.0.1:{}", self.ports[index][0])
    }

    async fn create_bucket(&self) {
        let filer = ApiClient::new(&self.get_url("filer"));
        wait_until("the S3 gateway answers", async || {
            try_send_request(filer.http.get(self.get_url("s3")))
                .await
                .ok()
        })
        .await;
        let request = filer.build_request(reqwest::Method::POST, &format!("/buckets/{BUCKET}/"));
        try_send_request(request).await.unwrap().expect_status(201);
    }
}

impl Drop for SeaweedFs {
    fn drop(&mut self) {
        self.process.kill().ok();
        self.process.wait().ok();
        // SeaweedFS has no option for the location of these sockets.
        for (component, [_, grpc_port]) in COMPONENTS.iter().zip(self.ports) {
            std::fs::remove_file(format!("/tmp/seaweedfs-{component}-grpc-{grpc_port}.sock")).ok();
        }
    }
}

fn find_free_ports() -> [[u16; 2]; 4] {
    let listeners = COMPONENTS.map(|_| [(); 2].map(|()| TcpListener::bind("127.0.0.1:0").unwrap()));
    listeners.map(|pair| pair.map(|listener| listener.local_addr().unwrap().port()))
}
