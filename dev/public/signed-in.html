<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <title>하루콩</title>
    <script>
      parent.postMessage({ signedInUrl: location.href }, location.origin);
    </script>
  </head>
</html>
