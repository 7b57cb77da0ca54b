<resources>
    <string name="share_import_failed">Impossible d’ouvrir un fichier partagé. Partagez-le à nouveau.</string>
</resources>
