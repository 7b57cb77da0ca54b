//! The text of the e-mail that carries a sign-in code.

use super::codes::CODE_LIFETIME_MINUTES;
use crate::language::Language;
use crate::mail::Mail;
use crate::validation::EmailAddress;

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
