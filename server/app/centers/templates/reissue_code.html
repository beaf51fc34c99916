{% extends "member_layout.html" %}
{% import "parts.html" as parts %}
{% set section = "codes" %}
{% block title %}새 코드를 발급할까요?{% endblock %}
{% block content %}
<form method="post" action="/center/codes" class="card stack confirmation">
  {{ parts.render_csrf_field(csrf_token) }}
  <input type="hidden" name="selections" value="{{ entry.profile.id }}:{{ entry.profile | code_version }}">
  <h1>{{ self.title() }}</h1>
  <div class="row">{{ parts.render_identity(entry.profile, parts.format_status(entry)) }}</div>
  {{ parts.render_reissue_warning() }}
  <button class="button">새 코드 발급</button>
  <a class="button-plain" href="/center/profiles/{{ entry.profile.id }}">취소</a>
</form>
{% endblock %}
