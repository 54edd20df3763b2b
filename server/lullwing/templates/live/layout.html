<!doctype html>
<html lang="en-US">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="theme-color" content="#0D2148">
  <meta name="format-detection" content="telephone=no">
  <title>{% block title %}{% endblock %} · Lullwing</title>
  <link rel="icon" href="{{ url_for('.static', filename='icon.svg') }}">
  {% for filename in ['theme.css', 'layout.css', 'flight.css', 'map.css'] %}
  <link rel="stylesheet" href="{{ url_for('.static', filename=filename) }}">
  {% endfor %}
  {% block head %}{% endblock %}
</head>
<body>
  <svg class="visually-hidden" aria-hidden="true">
    <defs>
      <path id="plane" d="M12 0C12-.9 10.2-1.5 8.6-1.5H3.6L-2.6-11H-4.8L-1.6-1.5H-7.2L-9.4-4.6H-11.2L-10 0L-11.2 4.6H-9.4L-7.2 1.5H-1.6L-4.8 11H-2.6L3.6 1.5H8.6C10.2 1.5 12 .9 12 0Z"/>
    </defs>
  </svg>
  <header class="masthead column">
    <span class="brand">Lullwing</span>
    <span id="connection" class="connection" hidden></span>
  </header>
  <main id="content" {% block content_attributes %}{% endblock %}>
    <div class="sky">
      <div class="column">{% block summary %}{% endblock %}</div>
      <svg class="clouds" viewBox="0 0 390 100" preserveAspectRatio="none" aria-hidden="true">
        <path d="M0 30C50 20 90 46 150 40S240 20 290 32S360 40 390 32V100H0Z" opacity=".1"/>
        <path d="M0 58C50 46 80 70 130 62S210 46 260 60S350 68 390 54V100H0Z" opacity=".22"/>
        <path d="M0 94C40 100 60 76 110 77S190 100 250 94S340 74 390 82V101H0Z"/>
      </svg>
    </div>
    <div class="column details">{% block details %}{% endblock %}</div>
  </main>
  <p id="announcement" class="visually-hidden" role="status"></p>
</body>
</html>
