{% extends "guest_layout.html" %}
{% import "parts.html" as parts %}
{% block content %}
<p class="lead">{% block introduction %}{% endblock %}</p>
<form method="post" class="stack">
  {{ parts.render_csrf_field(csrf_token) }}
  {{ parts.render_email_field(email, is_readonly=true) }}
  {{ parts.render_password_field("새 비밀번호", true, error) }}
  {{ parts.render_error(error) }}
  <button class="button">{% block action %}{% endblock %}</button>
</form>
{% endblock %}
