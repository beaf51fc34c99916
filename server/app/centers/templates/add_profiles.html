{% extends "member_layout.html" %}
{% import "parts.html" as parts %}
{% from "messages.html" import ROLE_LABELS %}
{% set section = role ~ "s" %}
{% block title %}{{ ROLE_LABELS[role] }} 추가{% endblock %}
{% block content %}
{{ parts.render_back_link(section, ROLE_LABELS[role] ~ " 목록") }}
<h1>{{ self.title() }}</h1>
{% if role == "teacher" %}
<p class="alert alert-info">여기서 추가한 선생님은 학습 코드로 앱에만 로그인해요. 이 관리 화면도 함께 쓰려면 ‘동료 초대’를 이용해 주세요.</p>
{% endif %}
<form method="post" class="stack">
  {{ parts.render_csrf_field(csrf_token) }}
  {{ parts.render_error(error) }}
  <div class="card">
    <fieldset>
      <legend>그림 고르기</legend>
      <p class="caption">이름과 연락처는 받지 않아요. 그림 하나가 한 명이고, 한 번에 {{ MAX_CARD_COUNT }}명까지 추가할 수 있어요.</p>
      <nav class="chips" aria-label="색 고르기">
        <a href="/center/add/{{ role }}" {% if not color %}aria-current="true"{% endif %}>여러 색</a>
        {% for color_id, color_label in COLOR_LABELS.items() %}
        <a class="tint-{{ color_id }}" href="?color={{ color_id }}" {% if color == color_id %}aria-current="true"{% endif %}>{{ color_label }}색</a>
        {% endfor %}
      </nav>
      <div class="avatar-choices">
        {% for picture_id, color_id in avatar_choices %}
        <label class="choice avatar-choice">
          {{ parts.render_avatar(picture_id, color_id) }}
          <span>{{ COLOR_LABELS[color_id] }} {{ PICTURE_LABELS[picture_id] }}</span>
          <input type="checkbox" name="avatars" value="{{ picture_id }}:{{ color_id }}" {{ "checked" if (picture_id, color_id) in selected_avatars }}>
        </label>
        {% else %}
        <p class="alert alert-info">남은 그림이 없어요. 다른 색을 고르거나, 쓰지 않는 {{ ROLE_LABELS[role] }}을 삭제해 주세요.</p>
        {% endfor %}
      </div>
    </fieldset>
  </div>
  <div class="card">{{ parts.render_link_choices(roster, role, linked_ids) }}</div>
  <div class="actions"><button class="button">추가하고 코드 발급</button></div>
</form>
{% endblock %}
