<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · 하루콩</title>
    <link rel="icon" href="/center/static/pictures/mascot.png">
    <link rel="stylesheet" href="/center/static/base.css">
    <link rel="stylesheet" href="/center/static/layout.css">
    <link rel="stylesheet" href="/center/static/profiles.css">
    <script src="/center/static/forms.js" type="module"></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
