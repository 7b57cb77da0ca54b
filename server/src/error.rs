//! The API's error type. It separates the internal cause, which is logged, from the client's message.

use std::fmt;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub type ApiResult<T> = Result<T, ApiError>;

/// A stable identifier of an error, which the app translates.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidReceipt,
    ProviderUnavailable,
    Unauthorized,
    InvalidCode,
    InvalidIdentityToken,
    QuotaExceeded,
    OwnerRequired,
    HttpsRequired,
    NotFound,
    MethodNotAllowed,
    VersionConflict,
    DuplicateFile,
    IdempotencyKeyReused,
    UploadCancelled,
    InvoiceProcessing,
    InvoiceNotFailed,
    EmailCodeRequired,
    TransferRequired,
    WorkspaceLimitReached,
    AlreadyMember,
    MemberLimitReached,
    TagNameTaken,
    TagLimitReached,
    PurchaseInUse,
    CursorExpired,
    FileTooLarge,
    BodyTooLarge,
    UnsupportedType,
    PageUnavailable,
    RateLimited,
    Internal,
    ServiceUnavailable,
}

impl ErrorCode {
    fn get_status(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            InvalidRequest | InvalidReceipt | ProviderUnavailable => StatusCode::BAD_REQUEST,
            Unauthorized | InvalidCode | InvalidIdentityToken => StatusCode::UNAUTHORIZED,
            QuotaExceeded => StatusCode::PAYMENT_REQUIRED,
            OwnerRequired | HttpsRequired => StatusCode::FORBIDDEN,
            NotFound => StatusCode::NOT_FOUND,
            MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            VersionConflict | DuplicateFile | IdempotencyKeyReused => StatusCode::CONFLICT,
            UploadCancelled | InvoiceProcessing | InvoiceNotFailed => StatusCode::CONFLICT,
            EmailCodeRequired | TransferRequired => StatusCode::CONFLICT,
            WorkspaceLimitReached | AlreadyMember | MemberLimitReached => StatusCode::CONFLICT,
            TagNameTaken | TagLimitReached | PurchaseInUse => StatusCode::CONFLICT,
            CursorExpired => StatusCode::GONE,
            FileTooLarge | BodyTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            UnsupportedType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            PageUnavailable => StatusCode::UNPROCESSABLE_ENTITY,
            RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Internal => StatusCode::INTERNAL_SERVER_ERROR,
            ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    pub code: ErrorCode,
    pub message: String,
    /// With `invalid_request`: the path of the rejected field, such as `lineItems[0].amount`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<String>,
    /// With `duplicate_file`: the invoice that has the same bytes.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub duplicate_of_id: Option<Uuid>,
    /// With `email_code_required`: the address that the identity provider reported.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub email: Option<String>,
    /// With `rate_limited`: the time until the limit resets, also sent as `Retry-After`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub retry_after_seconds: Option<u32>,
}

#[derive(Debug)]
pub struct ApiError {
    body: Box<ErrorBody>,
    cause: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        let body = ErrorBody {
            code,
            message: message.into(),
            field: None,
            duplicate_of_id: None,
            email: None,
            retry_after_seconds: None,
        };
        Self {
            body: Box::new(body),
            cause: None,
        }
    }

    /// Also the answer for another workspace's resource, so that its existence is not revealed.
    pub fn not_found(resource: &str) -> Self {
        Self::new(
            ErrorCode::NotFound,
            format!("The {resource} was not found."),
        )
    }

    pub fn invalid_field(field: &str, problem: impl fmt::Display) -> Self {
        let mut error = Self::new(ErrorCode::InvalidRequest, format!("{field}: {problem}"));
        error.body.field = Some(field.to_owned());
        error
    }

    pub fn rate_limited(retry_after_seconds: u32) -> Self {
        let mut error = Self::new(
            ErrorCode::RateLimited,
            "Too many requests. Try again later.",
        );
        error.body.retry_after_seconds = Some(retry_after_seconds);
        error
    }

    /// A failure of the database, the store, the mail server or another dependency.
    pub fn unavailable(cause: impl Into<anyhow::Error>) -> Self {
        let message = "The service is temporarily unavailable. Try again.";
        Self {
            cause: Some(cause.into()),
            ..Self::new(ErrorCode::ServiceUnavailable, message)
        }
    }

    pub fn with_duplicate_of_id(mut self, invoice_id: Uuid) -> Self {
        self.body.duplicate_of_id = Some(invoice_id);
        self
    }

    pub fn with_email(mut self, email: impl Into<String>) -> Self {
        self.body.email = Some(email.into());
        self
    }

    pub fn get_code(&self) -> ErrorCode {
        self.body.code
    }
}

/// The text for logs. It omits the client's message, which can quote the request.
impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        match &self.cause {
            Some(cause) => write!(formatter, "{cause:#}"),
            None => write!(formatter, "{:?}", self.body.code),
        }
    }
}

impl std::error::Error for ApiError {}

impl From<anyhow::Error> for ApiError {
    fn from(cause: anyhow::Error) -> Self {
        Self {
            cause: Some(cause),
            ..Self::new(ErrorCode::Internal, "An internal error occurred.")
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if crate::database::is_transient_error(&error) {
            return Self::unavailable(error);
        }
        match error.as_database_error() {
            // Another request deleted the referenced row after this one was authorized.
            Some(cause) if cause.is_foreign_key_violation() => Self::not_found("resource"),
            _ => anyhow::Error::new(error).into(),
        }
    }
}

impl From<object_store::Error> for ApiError {
    fn from(error: object_store::Error) -> Self {
        Self::unavailable(error)
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.body.code.get_status()
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if let Some(seconds) = self.body.retry_after_seconds {
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response.json(&self.body)
    }
}
