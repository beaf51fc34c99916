{% extends "new_password_layout.html" %}
{% block title %}새 비밀번호 정하기{% endblock %}
{% block introduction %}비밀번호를 바꾸면 이 계정을 쓰던 모든 기기에서 다시 로그인해야 해요.{% endblock %}
{% block action %}비밀번호 바꾸기{% endblock %}
