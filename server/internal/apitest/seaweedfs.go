package apitest

import (
	"context"
	"strings"

	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"staffnook/server/internal/config"
)

// A new SeaweedFS accepts a bucket's first object at once, and then blocks the second for about
// 15 s while it creates volumes. That is longer than the server's deadline.
const probeObjectCount = 3

// PrepareBucket creates the bucket in a real store, and returns nil once the store accepts objects without delay.
func PrepareBucket(ctx context.Context, store config.S3) error {
	client := s3.New(s3.Options{
		Region: store.Region, BaseEndpoint: &store.Endpoint, UsePathStyle: true,
		Credentials: credentials.NewStaticCredentialsProvider(store.AccessKeyID, store.SecretAccessKey, ""),
	})
	if _, err := client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: &store.Bucket}); err != nil {
		if _, err := client.CreateBucket(ctx, &s3.CreateBucketInput{Bucket: &store.Bucket}); err != nil {
			return err
		}
	}
	for range probeObjectCount {
		probe := &s3.PutObjectInput{Bucket: &store.Bucket, Key: new("probe"), Body: strings.NewReader("probe")}
		if _, err := client.PutObject(ctx, probe); err != nil {
			return err
		}
	}
	return nil
}
