import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  api: {
    unknown: 'Algo ha salido mal. Vuelve a intentarlo.',
    network_error:
      'No se puede conectar con Tallyfold. Comprueba tu conexión y vuelve a intentarlo.',
    unauthorized: 'Tu sesión ha terminado. Vuelve a iniciar sesión.',
    owner_required: 'Solo el propietario del espacio puede hacerlo.',
    not_found: 'Ya no existe o ya no tienes acceso.',
    rate_limited:
      'Demasiados intentos. Espera unos minutos y vuelve a intentarlo.',
    invalid_code: 'El código es incorrecto o ha caducado.',
    invalid_identity_token:
      'No hemos podido confirmar el inicio de sesión. Vuelve a intentarlo.',
    provider_unavailable:
      'Este método de acceso no está disponible. Usa tu correo.',
    quota_exceeded: 'Este espacio ha agotado las lecturas de este mes.',
    duplicate_file: 'Ya has subido este archivo.',
    file_too_large: 'Este archivo supera los 15 MB.',
    unsupported_type: 'Solo se admiten facturas en PDF, JPG o PNG.',
    invoice_processing:
      'Esta factura aún se está leyendo. Vuelve a intentarlo en un momento.',
    invoice_not_failed: 'Esta factura ya se ha leído.',
    version_conflict:
      'Alguien acaba de cambiar esta factura. Revísala y vuelve a intentarlo.',
    transfer_required: 'Primero transfiere o elimina tus espacios compartidos.',
    workspace_limit_reached:
      'Cada persona puede tener hasta 3 espacios gratuitos.',
    already_member: 'Esta persona ya es miembro.',
    member_limit_reached: 'Este espacio de trabajo no admite más miembros.',
    tag_limit_reached:
      'Este espacio de trabajo no admite más etiquetas. Elimina una primero.',
    invalid_receipt: 'La tienda no ha confirmado esta compra.',
    purchase_in_use:
      'La suscripción de tu cuenta de la tienda ya pertenece a otro espacio de trabajo.',
    tag_name_taken: 'Ya existe una etiqueta con este nombre.',
  },
  failures: {
    unsupported_type: 'Solo se admiten facturas en PDF, JPG o PNG.',
    password_protected: 'Este PDF está protegido con contraseña.',
    damaged: 'El archivo está dañado y no se puede abrir.',
    too_many_pages: 'Este PDF tiene más de 20 páginas.',
    too_complex: 'Este archivo es demasiado complejo para leerlo.',
    not_an_invoice: 'Esto no parece una factura.',
    internal: 'Algo ha fallado al leer este archivo.',
  },
};
