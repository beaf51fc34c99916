{% extends "guest_layout.html" %}
{% import "parts.html" as parts %}
{% block title %}비밀번호 찾기{% endblock %}
{% block content %}
<p class="lead">계정의 이메일로 새 비밀번호를 정하는 링크를 보내 드려요.</p>
<form method="post" class="stack">
  {{ parts.render_csrf_field(csrf_token) }}
  {{ parts.render_email_field(email, error) }}
  {{ parts.render_error(error) }}
  <button class="button">링크 받기</button>
  <a class="button-plain" href="/center/sign-in{{ parts.format_redirect_query(redirect_uri) }}">로그인으로 돌아가기</a>
</form>
{% endblock %}
