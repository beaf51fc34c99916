{% extends "guest_layout.html" %}
{% from "messages.html" import DEFAULT_ERROR_PAGE, ERROR_PAGES %}
{% set heading, text, path, action = ERROR_PAGES.get(error.code, DEFAULT_ERROR_PAGE) %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<p class="lead">{{ text }}</p>
<a class="button" href="/center/{{ path }}">{{ action }}</a>
{% endblock %}
