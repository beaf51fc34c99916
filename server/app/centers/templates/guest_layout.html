{% extends "base.html" %}
{% block body %}
<header class="hero">
  <img src="/center/static/pictures/mascot.png" alt="">
  <p><strong>하루콩</strong><span>센터 계정</span></p>
</header>
<main class="guest stack">
  <div class="card stack">
    <h1>{{ self.title() }}</h1>
    {% include "notice.html" %}
    {% block content %}{% endblock %}
  </div>
  {% block footer %}{% endblock %}
</main>
{% endblock %}
