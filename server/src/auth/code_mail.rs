//! The text of the e-mail that carries a sign-in code.

use serde::{Deserialize, Serialize};

use super::codes::CODE_LIFETIME_MINUTES;
use crate::mail::Mail;
use crate::validation::EmailAddress;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Language {
    English,
    Spanish,
    French,
}

impl Language {
    /// Reads a BCP 47 tag such as `es-MX`. Any other language, or none, is English.
    pub fn from_tag(tag: Option<&str>) -> Self {
        match tag.and_then(|tag| tag.split(['-', '_']).next()) {
            Some("es") => Self::Spanish,
            Some("fr") => Self::French,
            _ => Self::English,
        }
    }
}

pub fn build_code_mail(to: &EmailAddress, code: &str, language: Language) -> Mail {
    let minutes = CODE_LIFETIME_MINUTES;
    let (subject, body) = match language {
        Language::English => (
            format!("{code} is your Tallyfold code"),
            format!(
                "Your Tallyfold sign-in code is {code}\n\nIt works once, for {minutes} minutes.\n\
                 If you didn't ask for it, you can ignore this e-mail.\n"
            ),
        ),
        Language::Spanish => (
            format!("{code} es tu código de Tallyfold"),
            format!(
                "Tu código para entrar en Tallyfold es {code}\n\nSirve una sola vez, durante {minutes} minutos.\n\
                 Si no lo has pedido, puedes ignorar este correo.\n"
            ),
        ),
        Language::French => (
            format!("{code} est votre code Tallyfold"),
            format!(
                "Votre code de connexion Tallyfold est {code}\n\nIl est valable une seule fois, pendant {minutes} minutes.\n\
                 Si vous ne l'avez pas demandé, vous pouvez ignorer cet e-mail.\n"
            ),
        ),
    };
    Mail {
        to: to.clone(),
        subject,
        body,
    }
}
