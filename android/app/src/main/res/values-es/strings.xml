<resources>
    <string name="share_import_failed">No se pudo abrir un archivo compartido. Vuelve a compartirlo.</string>
</resources>
