"""Request and response bodies. Each one both validates and documents an endpoint."""
