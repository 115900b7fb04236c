<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Crewmark preview</title>
    <link rel="icon" href="/assets/logo.svg" />
    <link rel="stylesheet" href="/dev/preview/phone.css" />
    <link rel="stylesheet" href="/dev/preview/desktop.css" />
  </head>
  <body>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
