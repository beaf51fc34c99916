<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <title>하루콩</title>
    <!-- Expo adds the phone entry to this page. The policy keeps a browser from loading it. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="script-src 'unsafe-inline'"
    />
    <script>
      location.replace(`/preview.html${location.search}`);
    </script>
  </head>
  <body></body>
</html>
