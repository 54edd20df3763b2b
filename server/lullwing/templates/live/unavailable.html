{% extends "live/layout.html" %}

{% block title %}Link no longer available{% endblock %}

{% block content_attributes %}class="unavailable"{% endblock %}

{% block summary %}
<svg class="trail" viewBox="0 0 330 96" aria-hidden="true">
  <linearGradient id="trail-fade">
    <stop offset="0" stop-color="currentColor" stop-opacity="0"/>
    <stop offset="1" stop-color="currentColor"/>
  </linearGradient>
  <path d="M-4 76C2 80 6 88 12 86S24 68 34 70S46 81 56 77S68 62 78 63S90 69 100 65S114 56 124 56S140 54 150 51S170 46 184 44L258 32"
        fill="none" stroke="url(#trail-fade)" stroke-width="3" stroke-linecap="round"/>
  <use href="#plane" transform="translate(292 27) rotate(-9) scale(2.15)" fill="currentColor"/>
</svg>
{% endblock %}

{% block details %}
<h1>This link is no longer available</h1>
<p>A flight link ends a day after the arrival, or when the traveler stops sharing it. If they still have a flight ahead, they can send you a new one.</p>
{% endblock %}
