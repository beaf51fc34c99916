{% extends "member_layout.html" %}
{% import "parts.html" as parts %}
{% from "messages.html" import ROLE_LABELS %}
{% set profile = entry.profile %}
{% set section = profile.role ~ "s" %}
{% block title %}{{ entry.label }}{% endblock %}
{% block content %}
{{ parts.render_back_link(section, ROLE_LABELS[profile.role] ~ " 목록") }}
<div class="row">
  {{ parts.render_avatar(profile.picture_id, profile.color, "large") }}
  <div class="row-text">
    <h1>{{ entry.label }}</h1>
    {% if entry.email %}<span class="caption">{{ entry.email }}</span>{% endif %}
    <span class="caption">{{ parts.format_status(entry) }}</span>
  </div>
</div>
<div class="split">
  <form method="post" action="/center/profiles/{{ profile.id }}/links" class="card stack">
    {{ parts.render_csrf_field(csrf_token) }}
    {{ parts.render_link_choices(roster, profile.role, entry.linked_profiles | map(attribute="id") | list) }}
    <button class="button">연결 저장</button>
  </form>
  <div class="stack">
    <section class="card stack">
      <div>
        <h2>학습 코드</h2>
        <p class="caption">코드는 발급할 때 한 번만 보여요. 카드를 잃어버렸다면 새로 발급해 주세요.</p>
      </div>
      <a class="button button-outline" href="/center/codes?profile_id={{ profile.id }}">새 코드 발급</a>
    </section>
    {% if profile.id != member.account.teacher_id %}
    <a class="button-plain danger" href="/center/profiles/{{ profile.id }}/delete">{{ ROLE_LABELS[profile.role] }} 삭제</a>
    {% endif %}
  </div>
</div>
{% endblock %}
