//! Starts and stops the API and the worker.

use std::net::TcpListener;
use std::sync::Arc;
use std::time::Duration;

use actix_web::middleware::{Compress, from_fn};
use actix_web::web::{self, Data, PathConfig};
use actix_web::{App, HttpRequest, HttpResponse, HttpServer};
use anyhow::Context;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use utoipa_actix_web::AppExt;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::middleware;
use crate::state::AppState;
use crate::{events, jobs, maintenance, routes};

/// How long running jobs, and then running requests, get to finish at shutdown.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(15);

#[derive(Debug, Clone, Copy, PartialEq, Eq, clap::ValueEnum)]
pub enum ServerRole {
    All,
    Api,
    Worker,
}

/// Registers the routes that an entry point serves in addition to the API.
pub type ExtraRoutes = Arc<dyn Fn(&mut web::ServiceConfig) + Send + Sync>;

/// Serves `role` until SIGINT or SIGTERM.
pub async fn serve(
    state: Arc<AppState>,
    role: ServerRole,
    extra_routes: Option<ExtraRoutes>,
) -> anyhow::Result<()> {
    let worker_shutdown = listen_for_shutdown_signal()?;
    // Pooled connections belong to the thread that opened them, so the API's threads stop last.
    let api_shutdown = CancellationToken::new();
    let worker = async {
        match role {
            ServerRole::Api => worker_shutdown.cancelled().await,
            _ => run_worker(state.clone(), worker_shutdown.clone()).await,
        }
        api_shutdown.cancel();
        Ok(())
    };
    let api = async {
        if role == ServerRole::Worker {
            return Ok(());
        }
        let address = state.config.bind_address;
        let listener = TcpListener::bind(address)
            .with_context(|| format!("cannot listen on BIND_ADDRESS {address}"))?;
        run_api(state.clone(), listener, extra_routes, api_shutdown.clone()).await
    };
    tokio::try_join!(api, worker)?;
    tracing::info!("server stopped");
    Ok(())
}

/// Serves HTTP on `listener` until `shutdown`.
pub async fn run_api(
    state: Arc<AppState>,
    listener: TcpListener,
    extra_routes: Option<ExtraRoutes>,
    shutdown: CancellationToken,
) -> anyhow::Result<()> {
    let address = listener.local_addr()?;
    let server = start_http_server(&state, listener, extra_routes, shutdown.clone())?;
    tracing::info!(%address, "API listening");
    let (result, ()) = tokio::join!(server, events::forward_notifications(&state, shutdown));
    Ok(result?)
}

/// Runs jobs and periodic maintenance until `shutdown`.
pub async fn run_worker(state: Arc<AppState>, shutdown: CancellationToken) {
    tracing::info!("worker started");
    let work = async {
        tokio::join!(
            jobs::run_queues(state.clone(), shutdown.clone()),
            shutdown.run_until_cancelled(maintenance::run_periodically(&state)),
        )
    };
    let deadline = async {
        shutdown.cancelled().await;
        tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    };
    tokio::select! {
        _ = work => {}
        () = deadline => tracing::warn!("shutdown timed out; another worker will repeat the running jobs"),
    }
}

fn start_http_server(
    state: &Arc<AppState>,
    listener: TcpListener,
    extra_routes: Option<ExtraRoutes>,
    shutdown: CancellationToken,
) -> anyhow::Result<actix_web::dev::Server> {
    let data = Data::from(state.clone());
    let server = HttpServer::new(move || {
        App::new()
            .into_utoipa_app()
            .configure(routes::configure)
            .into_app()
            .configure(|config| extra_routes.iter().for_each(|configure| configure(config)))
            .default_service(web::to(reject_unknown_route))
            .app_data(data.clone())
            .app_data(
                PathConfig::default().error_handler(|_, _| ApiError::not_found("resource").into()),
            )
            .wrap(Compress::default())
            .wrap(from_fn(middleware::require_https))
            .wrap(middleware::build_cors(&data.config))
            .wrap(middleware::build_default_headers(&data.config))
            .wrap(from_fn(middleware::log_request))
    })
    .tcp_nodelay(true)
    .shutdown_signal(shutdown.cancelled_owned())
    .shutdown_timeout(SHUTDOWN_TIMEOUT.as_secs());
    let server = match &state.config.transport.tls_files {
        Some(files) => server.listen_rustls_0_23(listener, files.load_server_config()?)?,
        None => server.listen(listener)?,
    };
    Ok(server.run())
}

async fn reject_unknown_route(request: HttpRequest) -> ApiResult<HttpResponse> {
    if request.resource_map().has_resource(request.path()) {
        let message = format!("This route does not accept {}.", request.method());
        return Err(ApiError::new(ErrorCode::MethodNotAllowed, message));
    }
    Err(ApiError::not_found("route"))
}

fn listen_for_shutdown_signal() -> anyhow::Result<CancellationToken> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown = CancellationToken::new();
    let trigger = shutdown.clone();
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        trigger.cancel();
    });
    Ok(shutdown)
}
