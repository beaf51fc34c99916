{% extends "new_password_layout.html" %}
{% block title %}초대를 받았어요{% endblock %}
{% block introduction %}비밀번호를 정하면 <strong>{{ center.name }}</strong>의 계정이 만들어져요.{% endblock %}
{% block action %}계정 만들기{% endblock %}
