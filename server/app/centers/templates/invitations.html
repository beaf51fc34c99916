{% extends "member_layout.html" %}
{% import "parts.html" as parts %}
{% set section = "invitations" %}
{% block title %}동료 초대{% endblock %}
{% block content %}
<div>
  <h1>{{ self.title() }}</h1>
  <p class="lead">초대받은 동료는 선생님으로 앱에 로그인하고, 나와 똑같이 학생과 코드를 관리할 수 있어요.</p>
</div>
<div class="split">
  <form method="post" action="/center/invitations" class="card stack">
    {{ parts.render_csrf_field(csrf_token) }}
    {{ parts.render_email_field(email, error, autocomplete="off") }}
    {{ parts.render_error(error) }}
    <button class="button">초대 메일 보내기</button>
    <p class="caption">초대 링크는 7일 동안 한 번만 쓸 수 있어요. 같은 주소로 다시 보내면 이전 링크는 쓸 수 없어요.</p>
  </form>
  <div class="stack">
    {% if invitations %}
    <section class="card">
      <h2>수락을 기다리는 초대</h2>
      {% for invitation in invitations %}
      <form method="post" action="/center/invitations/{{ invitation.id }}/revoke" class="row list-row">
        {{ parts.render_csrf_field(csrf_token) }}
        <span class="row-text">{{ invitation.email }}</span>
        <button class="button-plain danger" aria-label="{{ invitation.email }} 초대 취소">취소</button>
      </form>
      {% endfor %}
    </section>
    {% endif %}
    <section class="card">
      <h2>센터 계정</h2>
      {% for entry in roster.list_entries("teacher") if entry.email %}
      <a class="row list-row tile" href="/center/profiles/{{ entry.profile.id }}">{{ parts.render_identity(entry.profile, entry.email) }}</a>
      {% endfor %}
    </section>
  </div>
</div>
{% endblock %}
