{% extends "base.html" %}
{% import "parts.html" as parts %}
{% block body %}
<header class="masthead">
  <div class="column masthead-content">
    <img src="/center/static/pictures/mascot.png" alt="">
    <p><strong>{{ member.center.name }}</strong><span>{{ member.account.email }}</span></p>
    <form method="post" action="/center/sign-out">
      {{ parts.render_csrf_field(csrf_token) }}
      <button>로그아웃</button>
    </form>
  </div>
</header>
<nav class="column tabs" aria-label="센터 메뉴">
  {% for path, label in [("students", "학생"), ("teachers", "선생님"), ("codes", "코드 카드"), ("invitations", "동료 초대")] %}
  <a href="/center/{{ path }}" {% if path == section %}aria-current="page"{% endif %}>{{ label }}</a>
  {% endfor %}
</nav>
<main class="column stack">
  {% include "notice.html" %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
