<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Signed in</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <p>You can close this window and go back to Brimful.</p>
    <script>
      window.opener?.postMessage(location.href, location.origin);
    </script>
  </body>
</html>
