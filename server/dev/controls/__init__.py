"""HTTP endpoints under `/dev` that change the state of the fakes."""
