<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{title} · Tallyfold</title>
    <style>
      :root {
        --background: #f5f7f7;
        --text: #12201f;
        --accent: #0b6259;
        --header: #0b4f49;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0c1413;
          --text: #eaf2f0;
          --accent: #5fd4c2;
          --header: #0f332f;
        }
      }
      body {
        margin: 0;
        background: var(--background);
        color: var(--text);
        font: 1rem/1.55 system-ui, sans-serif;
      }
      header {
        background: var(--header);
        color: #ffffff;
      }
      header > div,
      main {
        max-width: 40rem;
        margin: 0 auto;
        padding: 1.5rem 1.25rem;
      }
      header p {
        margin: 0;
        font-weight: 600;
      }
      h1 {
        margin: 0.25rem 0 0;
        font-size: 1.75rem;
        line-height: 1.2;
      }
      h2 {
        margin: 1.75rem 0 0.5rem;
        font-size: 1.125rem;
      }
      main > :first-child {
        margin-top: 0;
      }
      ul,
      ol {
        padding-left: 1.25rem;
      }
      li {
        margin: 0.375rem 0;
      }
      a {
        color: var(--accent);
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <header>
      <div>
        <p>Tallyfold</p>
        <h1>{title}</h1>
      </div>
    </header>
    <main>{content}</main>
  </body>
</html>
