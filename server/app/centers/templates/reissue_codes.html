{% extends "member_layout.html" %}
{% import "parts.html" as parts %}
{% from "messages.html" import ROLE_LABELS %}
{% set section = "codes" %}
{% block title %}코드 카드{% endblock %}
{% block content %}
<div>
  <h1>{{ self.title() }}</h1>
  <p class="lead">카드를 새로 만들 사람을 골라 주세요. A4 한 장에 {{ MAX_CARD_COUNT }}명까지 들어가요.</p>
</div>
{{ parts.render_reissue_warning() }}
<form method="post" class="stack" autocomplete="off">
  {{ parts.render_csrf_field(csrf_token) }}
  {{ parts.render_error(error) }}
  {% for role, role_label in ROLE_LABELS.items() if roster.list_entries(role) %}
  <div class="card">
    <fieldset>
      <legend>{{ role_label }}</legend>
      <div class="choices">
        {% for entry in roster.list_entries(role) %}
        <label class="row choice">
          {{ parts.render_identity(entry.profile, parts.format_status(entry)) }}
          <input type="checkbox" name="selections" value="{{ entry.profile.id }}:{{ entry.profile | code_version }}" {{ "checked" if entry.profile.id in selected_ids }}>
        </label>
        {% endfor %}
      </div>
    </fieldset>
  </div>
  {% endfor %}
  <div class="actions"><button class="button">새 코드 발급</button></div>
</form>
{% endblock %}
