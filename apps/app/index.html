<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Meetup Eta</title>
    <meta name="description" content="See when everyone will arrive. Your position stays on your phone." />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF7F2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#101218" media="(prefers-color-scheme: dark)" />
    <!-- The same for every link, so that a messenger's preview gives away no place or name. -->
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Meetup Eta" />
    <meta property="og:title" content="Let's meet up" />
    <meta property="og:description" content="See when everyone will arrive, never where they are. No account, nothing to install." />
    <meta property="og:image" content="__ORIGIN__/link-preview.png" vite-ignore />
    <meta property="og:image:width" content="1200" />
    <meta property="og:image:height" content="630" />
    <meta property="og:image:alt" content="Three animal friends on their way to one map pin" />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="preload" href="../../node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2" as="font" type="font/woff2" crossorigin />
    <link rel="stylesheet" href="/src/web/page.css" />
    <script type="module" src="/src/web/main.tsx"></script>
  </head>
  <body>
    <main id="root">
      <noscript>Meetup Eta needs JavaScript, because it works out your arrival time on this device.</noscript>
    </main>
    <div id="announcements" role="log" aria-live="polite"></div>
  </body>
</html>
