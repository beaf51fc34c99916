{% extends "guest_layout.html" %}
{% import "parts.html" as parts %}
{% block title %}로그인{% endblock %}
{% block content %}
<form method="post" class="stack">
  {{ parts.render_csrf_field(csrf_token) }}
  {{ parts.render_email_field(email, error) }}
  {{ parts.render_password_field("비밀번호", false, error) }}
  {{ parts.render_error(error) }}
  <button class="button">로그인</button>
  <a class="button-plain" href="/center/forgot-password{{ parts.format_redirect_query(redirect_uri) }}">비밀번호를 잊었어요</a>
</form>
{% endblock %}
{% block footer %}
<p class="caption centered">센터 계정은 초대 메일로 만들어요.<br>계정이 없다면 센터의 동료에게 초대를 부탁해 주세요.</p>
{% endblock %}
