{% extends "guest_layout.html" %}
{% import "parts.html" as parts %}
{% block title %}메일함을 확인해 주세요{% endblock %}
{% block content %}
<p class="alert alert-info centered"><strong>{{ email }}</strong></p>
<p class="lead">이 주소의 계정이 있으면 링크를 보내 드려요. 링크는 1시간 동안 쓸 수 있어요. 메일이 보이지 않으면 스팸함도 확인해 주세요.</p>
<a class="button button-outline" href="/center/sign-in{{ parts.format_redirect_query(redirect_uri) }}">로그인으로 돌아가기</a>
{% endblock %}
