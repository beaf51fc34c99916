{% extends "member_layout.html" %}
{% import "parts.html" as parts %}
{% from "messages.html" import ROLE_LABELS %}
{% set profile = entry.profile %}
{% set section = profile.role ~ "s" %}
{% block title %}{{ ROLE_LABELS[profile.role] }}을 삭제할까요?{% endblock %}
{% block content %}
<form method="post" class="card stack confirmation">
  {{ parts.render_csrf_field(csrf_token) }}
  <h1>{{ self.title() }}</h1>
  <div class="row">{{ parts.render_identity(profile, entry.email or parts.format_status(entry)) }}</div>
  <div class="alert alert-error">
    <strong>삭제하면 되돌릴 수 없어요.</strong>
    <ul>
      {% if profile.role == "student" %}
      <li>학습 기록 {{ "{:,}".format(trial_count) }}건과 과제, 수업 메모</li>
      <li>말하기 판, 문장, 일과표와 설정</li>
      <li>올린 사진과 목소리</li>
      {% elif entry.email %}
      <li>센터 계정과 이 계정이 보낸 초대</li>
      {% endif %}
      <li>학습 코드와 모든 기기의 로그인</li>
    </ul>
  </div>
  {% if profile.role == "student" %}
  <p class="caption">아이의 기기에 저장된 기록은 그 기기에서 로그아웃하거나 앱을 지우면 사라져요.</p>
  {% else %}
  <p class="caption">이 선생님이 낸 과제와 수업 메모는 학생의 기록으로 남아요.</p>
  {% endif %}
  <div class="field">
    <label for="confirmation">확인을 위해 ‘{{ entry.label }}’ 입력</label>
    <input id="confirmation" name="confirmation" value="{{ confirmation }}" required autocomplete="off"{{ parts.render_error_attributes(error) }}>
  </div>
  {{ parts.render_error(error) }}
  <button class="button button-danger">영구 삭제</button>
  <a class="button-plain" href="/center/profiles/{{ profile.id }}">취소</a>
</form>
{% endblock %}
