{% extends "member_layout.html" %}
{% import "parts.html" as parts %}
{% from "messages.html" import LINKED_ROLES, ROLE_LABELS %}
{% set section = role ~ "s" %}
{% set entries = roster.list_entries(role) %}
{% block title %}{{ ROLE_LABELS[role] }}{% endblock %}
{% block content %}
{% if entries %}
<div class="heading">
  <h1>{{ self.title() }} <span class="count">{{ entries | length }}명</span></h1>
  <a class="button button-compact" href="/center/add/{{ role }}">{{ self.title() }} 추가</a>
</div>
<ul class="tiles">
  {% for entry in entries %}
  <li>
    <a class="card row tile" href="/center/profiles/{{ entry.profile.id }}">
      {{ parts.render_avatar(entry.profile.picture_id, entry.profile.color) }}
      <span class="row-text">
        <strong>{{ entry.label }}{% if entry.profile.id == member.account.teacher_id %} <span class="badge">나</span>{% endif %}</strong>
        {% if not entry.linked_profiles %}
        <span class="caption attention">담당 {{ ROLE_LABELS[LINKED_ROLES[role]] }} 없음</span>
        {% elif role == "teacher" %}
        <span class="caption">담당 학생 {{ entry.linked_profiles | length }}명</span>
        {% else %}
        <span class="caption">{{ entry.linked_profiles[0] | label }}{% if entry.linked_profiles | length > 1 %} 외 {{ entry.linked_profiles | length - 1 }}명{% endif %}</span>
        {% endif %}
        <span class="caption">{{ entry.email or parts.format_status(entry) }}</span>
      </span>
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
<div class="card stack empty">
  <div class="avatar-group">
    {{ parts.render_avatar("star", "yellow") }}{{ parts.render_avatar("whale", "blue", "large") }}{{ parts.render_avatar("tree", "green") }}
  </div>
  <h1>첫 학생을 추가해 보세요</h1>
  <ol class="steps">
    <li>이름 대신 쓸 그림을 골라요.</li>
    <li>8자리 학습 코드 카드를 인쇄해요.</li>
    <li>아이의 기기에서 코드를 누르면 시작해요.</li>
  </ol>
  <a class="button" href="/center/add/student">학생 추가</a>
</div>
{% endif %}
{% endblock %}
