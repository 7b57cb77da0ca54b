//! The e-mail that announces an invitation.

use uuid::Uuid;

use super::invitations::{self, Invitation};
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::mail::Mail;
use crate::state::AppState;
use crate::validation::EmailAddress;

/// Sends nothing if the invitation has been answered or revoked in the meantime.
pub async fn send_invitation(
    state: &AppState,
    invitation_id: Uuid,
    language: Language,
) -> ApiResult<()> {
    let recipient = sqlx::query_scalar!(
        r#"SELECT invited_email AS "email: EmailAddress" FROM memberships WHERE id = $1"#,
        invitation_id,
    )
    .fetch_optional(&state.database)
    .await?;
    let Some(recipient) = recipient else {
        return Ok(());
    };
    let invitations = invitations::list_invitations(&state.database, recipient.as_str()).await?;
    let Some(invitation) = invitations
        .iter()
        .find(|invitation| invitation.id == invitation_id)
    else {
        return Ok(());
    };
    state
        .mailer
        .send(build_mail(recipient, invitation, language))
        .await
        .map_err(ApiError::unavailable)
}

/// The subject omits the workspace's name, which is free text that the inviter chose.
fn build_mail(to: EmailAddress, invitation: &Invitation, language: Language) -> Mail {
    let (inviter, name, address) = (
        &invitation.invited_by_email,
        &invitation.workspace_name,
        to.as_str(),
    );
    let (subject, body) = match language {
        Language::English => (
            format!("{inviter} invited you to Tallyfold"),
            format!(
                "{inviter} invited you to share the invoices of the workspace “{name}”.\n\n\
                 To join, open the Tallyfold app, sign in as {address} and accept the invitation in Settings.\n\n\
                 If you don't know the sender, you can ignore this e-mail.\n"
            ),
        ),
        Language::Spanish => (
            format!("{inviter} te ha invitado a Tallyfold"),
            format!(
                "{inviter} te ha invitado a compartir las facturas del espacio de trabajo «{name}».\n\n\
                 Para unirte, abre la app Tallyfold, entra como {address} y acepta la invitación en Ajustes.\n\n\
                 Si no conoces al remitente, puedes ignorar este correo.\n"
            ),
        ),
        Language::French => (
            format!("{inviter} vous invite sur Tallyfold"),
            format!(
                "{inviter} vous invite à partager les factures de l'espace de travail « {name} ».\n\n\
                 Pour le rejoindre, ouvrez l'app Tallyfold, connectez-vous avec {address} et acceptez \
                 l'invitation dans les Réglages.\n\n\
                 Si vous ne connaissez pas l'expéditeur, vous pouvez ignorer cet e-mail.\n"
            ),
        ),
    };
    Mail { to, subject, body }
}
