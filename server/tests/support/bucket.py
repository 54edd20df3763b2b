"""An S3-compatible server on loopback."""

from contextlib import contextmanager
from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

DUMMY_CREDENTIALS = {"AWS_ACCESS_KEY_ID": "dummy", "AWS_SECRET_ACCESS_KEY": "dummy"}


@contextmanager
def run_bucket_server():
    """Yield the endpoint address, with dummy credentials in the environment."""
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    try:
        with pytest.MonkeyPatch.context() as environment:
            for name, value in DUMMY_CREDENTIALS.items():
                environment.setenv(name, value)
            yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    finally:
        server.stop()


def create_bucket_client(endpoint_url):
    return boto3.client("s3", endpoint_url=endpoint_url, region_name="us-east-1")


def create_bucket(endpoint_url):
    """Create an empty bucket, and return its name."""
    name = f"test-{uuid4().hex}"
    create_bucket_client(endpoint_url).create_bucket(Bucket=name)
    return name
